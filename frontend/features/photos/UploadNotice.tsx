import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Text';
import { layout } from '@/ui/theme';
import { usePhotoUploads, useWaitingPhoto } from './use-photo-uploads';

export const PHOTO_NOT_SAVED = 'Photo not saved, retry';

export function UploadNotice({ recipeId }: { recipeId: string }) {
  const uploads = usePhotoUploads();
  const failure = useWaitingPhoto(recipeId)?.failure;
  if (!failure) return null;
  return (
    <View style={layout.stack}>
      <Button
        variant="danger"
        icon="refresh"
        label={PHOTO_NOT_SAVED}
        onPress={() => uploads.retry(recipeId)}
      />
      <ErrorText centred>{failure.message}</ErrorText>
    </View>
  );
}
