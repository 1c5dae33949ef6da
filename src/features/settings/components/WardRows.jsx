import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet, ListRow, ListSection } from '../../../components';
import { useLocale, useServices } from '../../../hooks';
import { useAccount } from '../../session';

export function WardRows() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { api, session } = useServices();
  const { wards, role } = useAccount();
  const [selectedWard, setSelectedWard] = useState(null);

  async function stepDown() {
    await api.delete(`/wali/wards/${selectedWard.linkId}`);
    await session.refreshAccount();
  }

  return (
    <>
      <ListSection title={t('wali.title')}>
        {role === 'member' && (
          <ListRow
            icon="shield-checkmark-outline"
            label={t('waliView.title')}
            onPress={() => navigation.navigate('WaliHome')}
          />
        )}
        {wards.map(ward => (
          <ListRow
            key={ward.linkId}
            icon="shield-outline"
            label={t('waliView.stepDownFor', { name: ward.firstName })}
            onPress={() => setSelectedWard(ward)}
          />
        ))}
      </ListSection>
      {selectedWard && (
        <ConfirmSheet
          isDanger
          title={t('waliView.stepDownFor', { name: selectedWard.firstName })}
          message={t('waliView.stepDownMessage')}
          confirmLabel={t('waliView.stepDown')}
          onConfirm={stepDown}
          onClose={() => setSelectedWard(null)}
        />
      )}
    </>
  );
}
