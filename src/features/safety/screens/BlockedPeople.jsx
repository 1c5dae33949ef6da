import { Button, EmptyState, ListRow, PagedList, Screen, ScreenHeader } from '../../../components';
import { useAction, useApiList, useLocale, useServices } from '../../../hooks';
import { reloadAll } from '../../../services/queryCache';

function BlockRow({ block }) {
  const { t, formatDate } = useLocale();
  const { api, queryClient } = useServices();
  const unblock = useAction(async blockId => {
    await api.delete(`/account/blocks/${blockId}`);
    await reloadAll(queryClient);
  });

  return (
    <ListRow
      icon="ban-outline"
      label={block.firstName ?? t('member.left')}
      description={formatDate(block.createdAt)}
      accessory={
        <Button
          isCompact
          variant="soft"
          label={t('block.unblock')}
          isLoading={unblock.isPending}
          onPress={() => unblock.run(block.id)}
        />
      }
    />
  );
}

export function BlockedPeople() {
  const { t } = useLocale();
  const blocks = useApiList('/account/blocks', { staleTime: 0 });
  return (
    <Screen>
      <ScreenHeader title={t('block.listTitle')} />
      <PagedList
        list={blocks}
        rowHeight={56}
        renderItem={({ item }) => <BlockRow key={item.id} block={item} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('block.emptyTitle')}
            message={t('block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
