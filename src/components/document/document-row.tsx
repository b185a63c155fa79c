import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Row } from '@/database/record-types';
import { deleteDocument } from '@/domain/documents/documents';
import { useFormatters } from '@/hooks/use-formatters';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useServices } from '@/hooks/use-services';
import { useWrite } from '@/hooks/use-write';
import type { SharedFile } from '@/services/sharing';
import { showErrorToast, showToast } from '@/state/toast';
import { getFileExtension } from '@/sync/media-library';
import { toFileName } from '@/utils/file-name';
import { joinCaption } from '@/utils/text';

import { CategoryIcon } from '../category-icon';
import { MenuButton } from '../icon-button';
import { ListRow } from '../list-row';
import { RenameDocumentSheet } from './rename-document-sheet';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

export function DocumentRow({ document }: { document: Row<'document'> }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { formatNumber } = useFormatters();
  const write = useWrite();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, title, remoteAssetId, byteCount } = document;
  const contentType = document.contentType ?? '';
  const extension = getFileExtension(contentType);
  const uri = useMediaUri(remoteAssetId);

  function describeSize(size: number): string {
    return size < MEGABYTE
      ? t('documents.kilobytes', { value: formatNumber(Math.ceil(size / KILOBYTE)) })
      : t('documents.megabytes', { value: formatNumber(size / MEGABYTE, 1) });
  }

  function sendFile(send: (file: SharedFile) => Promise<void>, failureMessage: string): void {
    if (!uri || !extension) {
      showToast({ message: t('documents.waitingMessage') });
      return;
    }
    send({ uri, contentType, fileName: toFileName(title, extension) }).catch(() =>
      showToast({ message: failureMessage, isError: true }),
    );
  }

  function deleteWithUndo(): void {
    const undoMessage = t('documents.deleted');
    write((writer) => deleteDocument(writer, id), { undoMessage }).catch(showErrorToast);
  }

  const menu = (
    <MenuButton
      variant="plain"
      label={t('documents.actions', { title })}
      items={[
        {
          label: t('documents.share'),
          icon: 'share',
          onPress: () => sendFile(sharing.shareFile, t('documents.shareFailed')),
        },
        { label: t('documents.rename'), icon: 'edit', onPress: () => setIsRenaming(true) },
        {
          label: t('common.actions.delete'),
          icon: 'delete',
          isDestructive: true,
          onPress: deleteWithUndo,
        },
      ]}
    />
  );
  const icon = contentType.startsWith('image/') ? 'photos' : 'document';

  return (
    <>
      <ListRow
        leading={<CategoryIcon category="note" icon={icon} size={42} />}
        title={title}
        subtitle={joinCaption(
          extension?.toUpperCase(),
          byteCount !== null && describeSize(byteCount),
          !uri && t('documents.waiting'),
        )}
        control={menu}
        onPress={() => sendFile(sharing.openFile, t('documents.openFailed'))}
      />
      {isRenaming && (
        <RenameDocumentSheet document={document} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
