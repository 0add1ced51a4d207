import admin from "./admin";
import chat from "./chat";
import dispatch from "./dispatch";
import forms from "./forms";
import markedPoints from "./markedPoints";
import taskWork from "./taskWork";
import tracks from "./tracks";
import uploads from "./uploads";
import workStatus from "./workStatus";

/**
 * Every kind of queued write, by the `type` that its items store. Renaming a
 * type or changing its payload changes the stored format. docs/architecture.md
 * lists the properties of an operation.
 */
export default {
  ...admin,
  ...chat,
  ...dispatch,
  ...forms,
  ...markedPoints,
  ...taskWork,
  ...tracks,
  ...uploads,
  ...workStatus,
};
