import createFormControls from "./createFormControls";
import createSideMenuPage from "./createSideMenuPage";

export default function createAdminPage(phone) {
  const controls = createFormControls(phone);
  const { fillField, pressButton, pressText } = controls;
  const submitForm = () => pressButton("admin-submit");

  async function openAdmin() {
    await createSideMenuPage(phone).openMenu();
    await pressButton("menu-admin");
  }

  async function openSection(subject) {
    await openAdmin();
    await pressButton(`open-admin-${subject}`);
  }

  return {
    ...controls,
    openAdmin,
    openSection,
    submitForm,
    confirmDialog: () => pressButton("confirm-dialog-confirm"),

    async openUser({ email }) {
      await openSection("users");
      await pressText(email);
    },

    async submitInvitation({ email, name, role = "employee" }) {
      await fillField("user-email", email);
      await fillField("user-name", name);
      await pressButton(`role-${role}`);
      await submitForm();
    },

    async addField(type, label) {
      await pressButton("add-field");
      await pressButton(`field-type-${type}`);
      await phone.screen.findByText("Untitled field");
      await fillField("field-label", label);
    },
  };
}
