import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDocuments, getDocumentTitle, type DocumentOwner } from '@/domain/documents/documents';
import { importDocumentFiles, type DocumentFile } from '@/domain/documents/import-files';
import { RuleError } from '@/domain/rule-error';
import { useAccount } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useWrite } from '@/hooks/use-write';
import { describeError } from '@/i18n/describe-error';
import type { PreparedPhoto } from '@/services/camera';
import { MEDIA_CONTENT_TYPES } from '@/sync/media-library';

import { usePhotoPicker, type PhotoPicker } from '../photo/use-photo-picker';

const MAX_FILE_COUNT = 30;

interface DocumentImport {
  photoPicker: PhotoPicker;
  isBusy: boolean;
  /** One for each file of the last selection that was not added. */
  errorMessages: string[];
  chooseFiles(): void;
}

export function useDocumentImport(owner: DocumentOwner): DocumentImport {
  const { t } = useTranslation();
  const { media } = useAccount();
  const { files } = useServices();
  const { formatFullDate, today } = useFormatters();
  const write = useWrite();
  const [isImporting, setIsImporting] = useState(false);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);
  // State changes too late to stop the second press of a double tap.
  const isPicking = useRef(false);
  const photoPicker = usePhotoPicker({ selectionLimit: MAX_FILE_COUNT, onPick: attachPhotos });

  async function attachFiles(documentFiles: DocumentFile[]): Promise<void> {
    setIsImporting(true);
    const { inputs, failures } = await importDocumentFiles(media, documentFiles);
    const messages = failures.map(({ title, error }) => {
      const reason = error instanceof RuleError ? describeError(error) : t('documents.unreadable');
      return t('documents.notAdded', { title, reason });
    });
    if (inputs.length > 0) {
      const undoMessage = t('documents.added', { count: inputs.length });
      // The library's cleanup deletes the files of a failed save.
      await write((writer) => addDocuments(writer, owner, inputs), { undoMessage }).catch(
        (error: unknown) => messages.push(describeError(error)),
      );
    }
    setErrorMessages(messages);
    setIsImporting(false);
  }

  function attachPhotos(photos: PreparedPhoto[]): Promise<void> {
    const title = t('documents.photoTitle', { date: formatFullDate(today) });
    return attachFiles(
      photos.map(({ uri }, index) => ({
        uri,
        title: index === 0 ? title : `${title} (${index + 1})`,
        contentType: 'image/jpeg',
        byteCount: null,
      })),
    );
  }

  async function pickAndAttachFiles(): Promise<void> {
    const picked = await files.pickFiles({ contentTypes: MEDIA_CONTENT_TYPES, isMultiple: true });
    if (picked.length > MAX_FILE_COUNT) {
      setErrorMessages([t('documents.tooMany', { maximum: MAX_FILE_COUNT })]);
      return;
    }
    await attachFiles(picked.map((file) => ({ ...file, title: getDocumentTitle(file.name) })));
  }

  async function chooseFiles(): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    await pickAndAttachFiles().catch(() => setErrorMessages([t('documents.pickerFailed')]));
    isPicking.current = false;
  }

  return {
    photoPicker,
    isBusy: isImporting || photoPicker.isBusy,
    errorMessages,
    chooseFiles: () => void chooseFiles(),
  };
}
