import App from "~/app/App";

import { mountPhone } from "./phoneTree";

/** Shows the app on `phone`, also after a restart. Sets and returns `phone.screen`, its queries. */
export default function renderApp(phone) {
  phone.screen = mountPhone(phone.id, <App services={phone.services} />);
  return phone.screen;
}
