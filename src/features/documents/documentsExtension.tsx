import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MAX_MEGABYTES, MAX_PDF_PAGES } from '@/domain/documents/asset';
import type { BoardExtension, BoardParts, ExtensionProps, PictureProps } from '@/features/editor';
import { useServices } from '@/services/context';
import { warmUpEngine } from '@/services/documents';
import { choosePhotos, takePhoto } from '@/services/documents/photos';
import { pickFile, type PickedFile } from '@/services/files';
import { BoardImage } from './components/BoardImage';
import { BoardPage } from './components/BoardPage';
import { DropHint } from './components/DropHint';
import { ImportBanners } from './components/ImportBanners';
import { ImportQuestion } from './components/ImportQuestion';
import { PageNavigator } from './components/PageNavigator';
import { PasteBanner } from './components/PasteBanner';
import { UploadBanners } from './components/UploadBanners';
import { hasCamera } from './hasCamera';
import { createImporter } from './importer';
import { insertFile } from './insertFile';
import { useIncomingFiles } from './hooks/useIncomingFiles';

async function chooseFile(): Promise<PickedFile[]> {
  const file = await pickFile(['application/pdf', 'image/*']);
  return file ? [file] : [];
}

function useParts({ board, editor }: ExtensionProps): BoardParts {
  const { t } = useTranslation('documents', { keyPrefix: 'insert' });
  const { media } = useServices();
  const { place } = board;
  const importer = useMemo(
    () => createImporter((name, file) => insertFile({ board, editor, media }, name, file)),
    [board, editor, media],
  );
  useEffect(() => importer.cancelAll, [importer]);

  const mayInsert = useStore(board.status, ({ scope }) => scope !== 'view');
  const isFocused = useIsFocused();
  const { dragging } = useIncomingFiles(mayInsert && isFocused ? importer.take : null);

  const from = (picker: () => Promise<PickedFile[]>) => () => {
    warmUpEngine();
    importer.pick(picker);
  };

  const Picture = useCallback(
    ({ element, ...sight }: PictureProps) =>
      element.kind === 'pdfPage' ? (
        <BoardPage element={element} place={place} {...sight} />
      ) : (
        <BoardImage element={element} place={place} />
      ),
    [place],
  );

  return {
    Picture,
    insert: [
      {
        label: t('file'),
        description: t('limits', { ...MAX_MEGABYTES, pages: MAX_PDF_PAGES }),
        icon: FileText,
        onPress: from(chooseFile),
      },
      { label: t('photos'), icon: Images, onPress: from(choosePhotos) },
      hasCamera() && { label: t('camera'), icon: Camera, onPress: from(takePhoto) },
    ],
    banner: (
      <>
        <ImportBanners importer={importer} />
        <PasteBanner placeId={place.id} />
        <UploadBanners board={board} />
      </>
    ),
    overlay: (
      <>
        <PageNavigator board={board} editor={editor} />
        <ImportQuestion importer={importer} />
        {dragging && <DropHint />}
      </>
    ),
  };
}

export const documentsExtension: BoardExtension = { useParts };
