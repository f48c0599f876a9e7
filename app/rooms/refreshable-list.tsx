import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';

import { CardSeparator, Deferred, LIST_CONTENT_STYLE } from '@/components/ui';
import { useApiRefresh } from '@/hooks/use-api';

/** A screen-filling list of cards that rereads the server when it is pulled down. */
export function RefreshableList<Item>(props: FlashListProps<Item>) {
  const refresh = useMutation({ mutationFn: useApiRefresh() });
  return (
    <Deferred>
      <FlashList
        contentContainerStyle={LIST_CONTENT_STYLE}
        ItemSeparatorComponent={CardSeparator}
        // The default would scroll a new first item out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        {...props}
      />
    </Deferred>
  );
}
