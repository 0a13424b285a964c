import FileText from 'lucide-react-native/icons/file-text';
import { IconThumbnail, MediaThumbnail } from './media-thumbnail';
import { useTechniqueMedia, type TechniqueMediaProps } from './use-technique-media';

export function TechniqueThumbnail({ techniqueId, media }: TechniqueMediaProps) {
  const items = useTechniqueMedia(techniqueId, media);
  const coverItem = items.find((item) => item.kind !== 'audio') ?? items[0];
  return coverItem ? <MediaThumbnail item={coverItem} /> : <IconThumbnail icon={FileText} />;
}
