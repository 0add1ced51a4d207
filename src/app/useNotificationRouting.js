export default function useNotificationRouting() {}
