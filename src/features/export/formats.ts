import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Scan from 'lucide-react-native/icons/scan';
import type { Glyph } from '@/design-system';
import { FULL_DETAIL, type Scene } from '@/domain/board';
import { pngFraming, wholeBoard } from '@/domain/library/artwork';
import { assetIdsOf } from '@/domain/library/assetIds';
import { svgOf } from '@/domain/library/svg';
import type { Editor } from '@/features/editor';
import { annotatedPdf } from '@/services/documents';
import { artworkOf, type Subject } from '@/services/exports/artworkOf';
import { loadBoardFile } from '@/services/exports/loadBoardFile';
import { pngOf } from '@/services/exports/pngOf';
import type { OutgoingFile } from '@/services/files';
import type { Transfer } from '@/services/media';
import { stopIfCancelled } from '@/services/media/stopIfCancelled';

type Exported = Subject & { title: string; view: Editor['view'] };

export interface Format {
  name: 'pdf' | 'visiblePng' | 'wholePng' | 'svg' | 'boardFile';
  icon: Glyph;
  extension: OutgoingFile['extension'];
  suits?: (scene: Scene) => boolean;
  write: (board: Exported, job: Transfer) => Promise<OutgoingFile['content']>;
}

async function writeSvg(board: Exported, job: Transfer) {
  const framing = { box: wholeBoard(board.scene), scale: FULL_DETAIL.scale };
  return svgOf(await artworkOf(board, framing, job), board.title);
}

async function writeFile({ title, scene, media, place }: Exported, job: Transfer) {
  const { writeBoardFile } = await loadBoardFile();
  const elements = scene.all();
  const assetIds = assetIdsOf(elements);
  const assets = [];
  for (const id of assetIds) {
    assets.push({ ...(await media.read(id, place)), id });
    stopIfCancelled(job.signal);
    job.onProgress?.(assets.length / assetIds.length);
  }
  return writeBoardFile({ title, elements, assets });
}

export const FORMATS: readonly Format[] = [
  {
    name: 'pdf',
    icon: FileText,
    extension: 'pdf',
    suits: (scene) => scene.all().some(({ kind }) => kind === 'pdfPage'),
    write: (board) => annotatedPdf(board, board.scene.all()),
  },
  {
    name: 'visiblePng',
    icon: Scan,
    extension: 'png',
    write: ({ view, ...board }, job) =>
      pngOf(board, pngFraming(view.visibleBox(), view.camera.getState().zoom), job),
  },
  {
    name: 'wholePng',
    icon: Image,
    extension: 'png',
    write: (board, job) => pngOf(board, pngFraming(wholeBoard(board.scene)), job),
  },
  { name: 'svg', icon: PenTool, extension: 'svg', write: writeSvg },
  { name: 'boardFile', icon: FileArchive, extension: 'chalkhour', write: writeFile },
];
