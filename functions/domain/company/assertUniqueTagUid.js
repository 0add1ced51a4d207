import DomainError from "../DomainError.js";

/** Throws when one of `tags` other than `tagId`, archived or not, has `uid`. */
export default function assertUniqueTagUid(tags, { tagId, uid }) {
  const duplicate = tags.find((tag) => tag.uid === uid && tag.id !== tagId);
  if (duplicate) {
    throw new DomainError(
      duplicate.archived ? "duplicateArchivedTag" : "duplicateTag",
      `uid ${uid} belongs to tag ${duplicate.id}`,
      { label: duplicate.label },
    );
  }
}
