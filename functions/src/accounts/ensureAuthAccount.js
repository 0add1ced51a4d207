/**
 * Makes the Auth account `user.id` the holder of `user.email`. Call it only
 * after the mailbox is proven. Firebase lets anyone sign up with, or change
 * their own account to, an unverified address; such an account never inherits
 * the membership, and its password never opens it.
 */
export default async function ensureAuthAccount(context, user) {
  const { auth } = context;
  const { users: accounts } = await auth.getUsers([
    { uid: user.id },
    { email: user.email },
  ]);
  const ownAccount = accounts.find(({ uid }) => uid === user.id);
  const otherAccount = accounts.find(({ uid }) => uid !== user.id);

  if (otherAccount) {
    await releaseEmail(context, otherAccount.uid);
  }
  const properties = { email: user.email, emailVerified: true };
  if (!ownAccount) {
    await auth.createUser({ uid: user.id, ...properties });
  } else if (ownAccount.email !== user.email) {
    await auth.updateUser(user.id, properties);
  }
}

/** Resets a member's account to its invited address, and deletes any other account. */
async function releaseEmail({ auth, firestore }, uid) {
  const email = (await firestore.doc(`users/${uid}`).get()).get("email");
  if (email) {
    await auth.updateUser(uid, { email });
  } else {
    await auth.deleteUser(uid);
  }
}
