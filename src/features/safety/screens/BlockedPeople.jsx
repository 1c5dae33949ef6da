import { Button, EmptyState, ListRow, PagedList, Screen, ScreenHeader } from '../../../components';
import { useAction, useApiList, useLocale, useServices } from '../../../hooks';

function BlockRow({ block }) {
  const { t, formatDate } = useLocale();
  const { api, refreshQueries } = useServices();
  const unblock = useAction(async blockId => {
    await api.delete(`/account/blocks/${blockId}`);
    await refreshQueries();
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
        renderItem={({ item }) => <BlockRow block={item} />}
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
