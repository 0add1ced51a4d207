export default async function getBucketFile({ getBucket, caller }, id) {
  const bucket = await getBucket();
  return bucket.file(`companies/${caller.companyId}/attachments/${id}`);
}
