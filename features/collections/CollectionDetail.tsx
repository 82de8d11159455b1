import { useState } from 'react';
import { DottedScreen } from '@/features/sticker-grid/components/DottedScreen';
import { useScreenRecord } from '@/hooks/useScreenRecord';
import { CollectionContents } from './components/CollectionContents';
import { CoverPicker } from './components/CoverPicker';
import { MemberPicker } from './components/MemberPicker';

export function CollectionDetail({ collectionId }: { collectionId: string }) {
  const collection = useScreenRecord((library) => library.collections, collectionId);
  const [picker, setPicker] = useState<'members' | 'cover' | null>(null);

  const pickerProps = { collectionId, onClose: () => setPicker(null) };
  if (!collection) return <DottedScreen />;
  if (picker === 'members') return <MemberPicker {...pickerProps} />;
  if (picker === 'cover') return <CoverPicker {...pickerProps} />;
  return (
    <CollectionContents
      collection={collection}
      onAddStickers={() => setPicker('members')}
      onChooseCover={() => setPicker('cover')}
    />
  );
}
