import { useState } from 'react';
import { useLibrary } from '@/context/stores';
import { findLiveRecord } from '@/domain/selectors';
import { DottedScreen } from '@/features/sticker-grid/components/DottedScreen';
import { useExitWhen } from '@/hooks/useExitWhen';
import { CollectionContents } from './components/CollectionContents';
import { CoverPicker } from './components/CoverPicker';
import { MemberPicker } from './components/MemberPicker';

export function CollectionDetail({ collectionId }: { collectionId: string }) {
  const collection = useLibrary((library) => findLiveRecord(library.collections, collectionId));
  const [picker, setPicker] = useState<'members' | 'cover' | null>(null);
  useExitWhen(!collection);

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
