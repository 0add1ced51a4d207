import { useState } from "react";
import { RefreshControl } from "react-native";

import { useTheme } from "~/theme";

import useUserScope from "./useUserScope";

/** The `refreshControl` element of a list. */
export default function useRefreshControl() {
  const { colors } = useTheme();
  const { refreshData } = useUserScope();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshData();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
