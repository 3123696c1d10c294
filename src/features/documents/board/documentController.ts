import { MAX_PAGE_IMAGE_WIDTH } from '@inkhall/core/documents/pageImages';
import { getBoxBounds } from '@inkhall/core/geometry/boxes';
import type { Box } from '@inkhall/core/geometry/types';
import type { DocumentItem } from '@inkhall/core/protocol/boardItems';
import { createStore } from 'zustand';
import { FileAccessError, type PickedFile } from '../../../shared/platform/files';
import { generateId } from '../../../shared/utils/generateId';
import type { CanvasController } from '../../canvas/types';
import type { Editor } from '../../editor/types';
import type { ProjectSession } from '../../sync/types';
import { getOriginalFile, getPageImageFile } from '../api/assetFiles';
import type { DocumentService } from '../documentService';
import { ProjectUploads } from '../uploads/ProjectUploads';
import { FileRefusalError, stagePickedFile, type FileRefusal } from '../uploads/stagePickedFile';
import { BoardImageSource } from './BoardImageSource';
import { getInsertionBox, getPageBox } from './documentBoxes';

/** Keeps an added page clear of the toolbar. */
const PAGE_FIT_INSETS = { top: 12, bottom: 140 };

/** Why Insert document added nothing. */
type InsertNotice = FileRefusal | { reason: 'offline' | 'accessDenied' | 'unreadable' };

interface DocumentState {
  isOnline: boolean;
  notice: InsertNotice | null;
  isViewerOpen: boolean;
  /** Stays set after the viewer closes, for its exit transition. */
  viewerItem: DocumentItem | null;
}

interface DocumentControllerOptions {
  session: ProjectSession;
  canvas: CanvasController;
  editor: Editor;
  service: DocumentService;
}

function getNoticeForError(error: unknown): InsertNotice {
  if (error instanceof FileRefusalError) {
    return error.refusal;
  }
  return { reason: error instanceof FileAccessError ? 'accessDenied' : 'unreadable' };
}

/** The documents of one open project: inserting them, their images on the board, and the viewer. */
export class DocumentController {
  readonly session: ProjectSession;
  readonly canvas: CanvasController;
  readonly editor: Editor;
  readonly service: DocumentService;
  readonly uploads: ProjectUploads;
  readonly state = createStore<DocumentState>(() => ({
    isOnline: true,
    notice: null,
    isViewerOpen: false,
    viewerItem: null,
  }));
  private readonly imageSource: BoardImageSource;
  private readonly unsubscribers: (() => void)[];
  private isPickerOpen = false;

  constructor({ session, canvas, editor, service }: DocumentControllerOptions) {
    this.session = session;
    this.canvas = canvas;
    this.editor = editor;
    this.service = service;
    this.uploads = new ProjectUploads(session, service);
    this.imageSource = new BoardImageSource(session.projectId, service, itemIds =>
      canvas.redrawItems(itemIds),
    );
    canvas.setDocumentImageSource(this.imageSource);
    this.unsubscribers = [
      editor.documentTaps.subscribe(item => this.openDocument(item.id)),
      canvas.sceneChanges.subscribe(() => this.updateViewerItem()),
      session.state.subscribe(() => this.updateOnlineState()),
      service.deviceState.subscribe(() => this.updateOnlineState()),
    ];
    this.updateOnlineState();
  }

  /** Opens the file picker, adds the file's item and starts its upload. A failure becomes a notice. */
  async insertDocument(): Promise<void> {
    const { isOnline } = this.state.getState();
    this.state.setState({ notice: isOnline ? null : { reason: 'offline' } });
    if (!isOnline || this.isPickerOpen) {
      return;
    }
    try {
      const pickedFile = await this.pickFile();
      if (pickedFile) {
        // After the copy, which can take seconds, this would cancel a stroke in progress.
        this.editor.setTool('select');
        await this.insertFile(pickedFile);
      }
    } catch (error) {
      const notice = getNoticeForError(error);
      // The error's own message may hold the file name, which is board content.
      this.service.logger.logInfo(`Inserting a document failed with reason ${notice.reason}`);
      this.state.setState({ notice });
    }
  }

  dismissNotice(): void {
    this.state.setState({ notice: null });
  }

  /** Deleting the item also aborts its upload. */
  removeDocument(itemId: string): void {
    this.editor.applyEdits([{ kind: 'delete', itemId, payload: {} }]);
  }

  openDocument(itemId: string): void {
    const item = this.canvas.scene.getItem(itemId);
    if (item?.type === 'document') {
      this.state.setState({ viewerItem: item, isViewerOpen: true });
    }
  }

  closeViewer(): void {
    this.state.setState({ isViewerOpen: false });
  }

  /** Adds a locked item for the page and moves the camera to it. Returns false when the edit is refused. */
  async addPageToBoard(
    item: DocumentItem,
    pageNumber: number,
    signal?: AbortSignal,
  ): Promise<boolean> {
    const { fileCache, platform } = this.service;
    const { projectId } = this.session;
    const imageFile = getPageImageFile(projectId, item.content, pageNumber, MAX_PAGE_IMAGE_WIDTH);
    const imagePath = await fileCache.fetchFile(imageFile, { signal });
    const box = getPageBox(this.canvas, item, await platform.fileStorage.getImageSize(imagePath));
    const body = { style: { locked: true }, content: { ...item.content, pageNumber } };
    if (this.createItem(box, body) === null) {
      return false;
    }
    this.closeViewer();
    this.canvas.fitBounds(getBoxBounds(box), {
      insets: PAGE_FIT_INSETS,
      maxZoom: this.canvas.getCamera().zoom,
    });
    return true;
  }

  /** Downloads the original file and opens the share sheet with it. */
  async shareDocument({ content }: DocumentItem, signal?: AbortSignal): Promise<void> {
    const { fileCache, platform } = this.service;
    const originalFile = getOriginalFile(this.session.projectId, content);
    const path = await fileCache.fetchFile(originalFile, { signal });
    await platform.shareFile({ path, fileName: content.fileName, mimeType: content.mimeType });
  }

  dispose(): void {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.uploads.dispose();
    this.imageSource.dispose();
  }

  /** Resolves with null when the user cancels. */
  private async pickFile(): Promise<PickedFile | null> {
    this.isPickerOpen = true;
    try {
      const result = await this.service.platform.pickFile();
      if (result.status === 'denied') {
        throw new FileAccessError('The file picker was denied access');
      }
      return result.status === 'picked' ? result.file : null;
    } finally {
      this.isPickerOpen = false;
    }
  }

  private async insertFile(pickedFile: PickedFile): Promise<void> {
    const { platform, uploadQueue } = this.service;
    const { projectId } = this.session;
    const assetId = generateId();
    const { fileName, mimeType, sizeBytes, imageSize } = await stagePickedFile(
      platform.fileStorage,
      pickedFile,
      fileMimeType => uploadQueue.getStagingPath({ projectId, assetId, mimeType: fileMimeType }),
    );
    const itemId = this.createItem(getInsertionBox(this.canvas, imageSize), {
      style: {},
      content: { assetId, fileName, mimeType, sizeBytes, uploadState: 'uploading' },
    });
    if (itemId !== null) {
      uploadQueue.startUpload({ projectId, itemId, assetId, fileName, mimeType });
    }
  }

  /** Returns the new item's id, or null when the edit is refused. */
  private createItem(box: Box, body: Pick<DocumentItem, 'style' | 'content'>): string | null {
    const itemId = generateId();
    const payload = { ...box, ...body, type: 'document', z: this.editor.getNextZ() };
    return this.editor.applyEdits([{ kind: 'create', itemId, payload }]) ? itemId : null;
  }

  /** Lets a viewer that was opened during an upload show the file once it is there. */
  private updateViewerItem(): void {
    const { viewerItem, isViewerOpen } = this.state.getState();
    if (isViewerOpen && viewerItem && viewerItem.content.uploadState !== 'done') {
      this.openDocument(viewerItem.id);
    }
  }

  private updateOnlineState(): void {
    const isOnline =
      this.service.deviceState.getState().hasNetwork &&
      this.session.state.getState().syncStatus !== 'offline';
    this.state.setState(({ notice }) => ({
      isOnline,
      notice: isOnline && notice?.reason === 'offline' ? null : notice,
    }));
  }
}

export function createDocumentController(options: DocumentControllerOptions): DocumentController {
  return new DocumentController(options);
}
