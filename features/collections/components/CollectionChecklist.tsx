import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { CheckMark } from '@/components/CheckMark';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants';
import { useServices } from '@/context/services';
import { useLibrary, useStores } from '@/context/stores';
import { selectCollections, selectMemberIds } from '@/domain/collections';
import type { Collection } from '@/domain/records';
import { useAction } from '@/hooks/useAction';
import { useCreateCollection } from '../hooks/useCreateCollection';
import { CollectionCover } from './CollectionCover';

function MembershipRow({ collection, stickerId }: { collection: Collection; stickerId: string }) {
  const store = useStores().library;
  const { haptics } = useServices();
  const isMember = useLibrary((library) => selectMemberIds(library, collection.id).has(stickerId));

  const [toggleMembership] = useAction(async () => {
    haptics.playHaptic('selection');
    if (isMember) await store.removeFromCollection(collection.id, [stickerId]);
    else await store.addToCollection(collection.id, [stickerId]);
  });

  return (
    <ListRow
      role="checkbox"
      aria-checked={isMember}
      label={collection.name}
      leading={<CollectionCover collection={collection} />}
      trailing={<CheckMark isChecked={isMember} />}
      onPress={() => toggleMembership()}
    />
  );
}

/** Sheet content that adds a sticker to, or removes it from, each collection at once. */
export function CollectionChecklist({ stickerId, onDone }: { stickerId: string; onDone(): void }) {
  const { t } = useTranslation();
  const collections = useLibrary(selectCollections);
  const [createCollection] = useAction(useCreateCollection());
  return (
    <>
      <ListRow
        icon="plus"
        label={t('collections.new')}
        onPress={() => createCollection([stickerId])}
      />
      {collections.map((collection) => (
        <MembershipRow key={collection.id} collection={collection} stickerId={stickerId} />
      ))}
      <Button label={t('common.done')} onPress={onDone} style={styles.doneButton} />
    </>
  );
}

const styles = StyleSheet.create({
  doneButton: { marginTop: SPACING.md },
});
