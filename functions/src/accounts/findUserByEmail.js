import toDocument from "../toDocument.js";

/** Returns the user of any company with `email`, reading in `transaction`. */
export default async function findUserByEmail(
  { firestore, transaction },
  email,
) {
  const { docs } = await transaction.get(
    firestore.collection("users").where("email", "==", email).limit(1),
  );
  return docs[0] ? toDocument(docs[0]) : null;
}
