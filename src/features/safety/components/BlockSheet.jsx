import { ConfirmSheet, showBanner } from '../../../components';
import { useLocale, useServices } from '../../../hooks';

export function BlockSheet({ member, path, onBlock, onClose }) {
  const { t } = useLocale();
  const { api } = useServices();
  const values = { name: member.firstName, context: member.gender };

  async function blockMember() {
    await api.put(path);
    onBlock();
    showBanner({ icon: 'ban-outline', title: t('block.done', values) });
  }

  return (
    <ConfirmSheet
      isDanger
      title={t('block.title', values)}
      message={t('block.message')}
      confirmLabel={t('block.action')}
      onConfirm={blockMember}
      onClose={onClose}
    />
  );
}
