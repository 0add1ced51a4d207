import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";
import {
  defineInt,
  defineSecret,
  defineString,
} from "firebase-functions/params";

import createFunctions from "./src/createFunctions.js";
import createSmtpMailer from "./src/mail/createSmtpMailer.js";
import createHttpsPushGateway from "./src/push/createHttpsPushGateway.js";

const IMPLICIT_TLS_PORT = 465;

// docs/deployment.md describes each parameter.
const DEPLOY_REGION = defineString("DEPLOY_REGION", { default: "us-central1" });
const SMTP_HOST = defineString("SMTP_HOST");
const SMTP_PORT = defineInt("SMTP_PORT", { default: 587 });
const SMTP_USER = defineString("SMTP_USER");
const MAIL_SENDER = defineString("MAIL_SENDER");
const PUSH_GATEWAY_URL = defineString("PUSH_GATEWAY_URL", { default: "" });
const SMTP_PASSWORD = defineSecret("SMTP_PASSWORD");
const SIGN_IN_CODE_KEY = defineSecret("SIGN_IN_CODE_KEY");
const PUSH_GATEWAY_SECRET = defineSecret("PUSH_GATEWAY_SECRET");

function getMailSettings() {
  return {
    sender: MAIL_SENDER.value(),
    transport: {
      host: SMTP_HOST.value(),
      port: SMTP_PORT.value(),
      secure: SMTP_PORT.value() === IMPLICIT_TLS_PORT,
      requireTLS: true,
      auth: { user: SMTP_USER.value(), pass: SMTP_PASSWORD.value() },
    },
  };
}

async function getBucket() {
  const { getStorage } = await import("firebase-admin/storage");
  return getStorage().bucket();
}

initializeApp();
setGlobalOptions({ region: DEPLOY_REGION });

// A deploy takes the named exports, so each new function is added here.
export const {
  requestSignInCode,
  verifySignInCode,
  inviteUser,
  resendInvitation,
  setUserRole,
  setUserActive,
  updateUser,
  updateCompany,
  saveFormTemplate,
  saveNfcTag,
  createUploadUrl,
  confirmUpload,
  cancelUpload,
  createDownloadUrl,
  removeAttachment,
  flagMessageUrgent,
  handleMessageWrite,
  handleReceiptWrite,
  searchAddresses,
  geocodeAddresses,
  registerPushToken,
  unregisterPushToken,
  notifyOfTaskChange,
  notifyOfProblem,
  createTasks,
  updateTask,
  cancelTask,
  deleteTask,
  waiveScan,
  reviewAttentionItems,
  reviewFlag,
  submitLateWork,
  verifyHistoryEntry,
} = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  secrets: {
    mailer: [SMTP_PASSWORD],
    signInCodeKey: [SIGN_IN_CODE_KEY],
    pushGateway: [PUSH_GATEWAY_SECRET],
  },
  getSignInCodeKey: () => SIGN_IN_CODE_KEY.value(),
  getNow: Date.now,
  minCodeResponseMs: 1500,
  getBucket,
  gazetteerFile: new URL("./data/gazetteer.csv", import.meta.url),
  mailer: createSmtpMailer(getMailSettings),
  pushGateway: createHttpsPushGateway(() => ({
    url: PUSH_GATEWAY_URL.value(),
    secret: PUSH_GATEWAY_SECRET.value(),
  })),
});
