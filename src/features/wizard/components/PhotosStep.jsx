import { useController, useWatch } from 'react-hook-form';
import { Image, View } from 'react-native';
import { ListSection, SwitchRow } from '../../../components';
import { useLocale } from '../../../hooks';
import { useFileUri } from '../../media';
import { PhotosField } from '../../profile';

const SAMPLE_STYLE = { width: 54, height: 54, borderRadius: 27, overflow: 'hidden' };

function BlurSwitch({ control, context }) {
  const { t } = useLocale();
  const { field } = useController({ control, name: 'photosBlurred' });
  const uri = useFileUri(useWatch({ control, name: 'photos' })[0]?.file);
  const sample = uri && (
    <View style={SAMPLE_STYLE}>
      <Image
        source={{ uri }}
        blurRadius={field.value ? 6 : 0}
        resizeMethod="resize"
        style={SAMPLE_STYLE}
      />
    </View>
  );

  return (
    <ListSection>
      <SwitchRow
        icon={sample || 'eye-off-outline'}
        label={t('photos.blur', { context })}
        description={t('photos.blurHint')}
        isOn={field.value}
        onChange={field.onChange}
      />
    </ListSection>
  );
}

export const PhotosStep = ({ form, control, subject }) => (
  <>
    <PhotosField form={form} />
    {subject.gender === 'female' && <BlurSwitch control={control} context={subject.context} />}
  </>
);
