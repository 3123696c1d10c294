import type {
  DocumentItem,
  FrameItem,
  KnownItem,
  NoteItem,
  ShapeItem,
  StrokeItem,
  TextItem,
} from '@inkhall/core/protocol/boardItems';
import { getItemFields, type CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import type { Project } from '@inkhall/core/protocol/projects';
import { randomUUID } from 'node:crypto';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';

export const PROJECT_ID = '00000000-0000-4000-8000-0000000000f1';
const TIMESTAMP = '2027-01-04T09:00:00.000Z';

function buildEnvelope(): Omit<KnownItem, 'type' | 'style' | 'content'> {
  return {
    id: randomUUID(),
    projectId: PROJECT_ID,
    x: 0,
    y: 0,
    w: 100,
    h: 100,
    rotation: 0,
    z: 0,
    createdBy: TEST_ACCOUNTS.owner.id,
    createdByName: TEST_ACCOUNTS.owner.displayName,
    updatedAt: TIMESTAMP,
    deleted: false,
    revision: 1,
  };
}

export function buildNote(overrides: Partial<NoteItem> = {}): NoteItem {
  return { ...buildEnvelope(), type: 'note', style: {}, content: { text: 'Note' }, ...overrides };
}

export function buildText(overrides: Partial<TextItem> = {}): TextItem {
  return { ...buildEnvelope(), type: 'text', style: {}, content: { text: 'Text' }, ...overrides };
}

/** By default a diagonal line through the item's box. */
export function buildStroke(overrides: Partial<StrokeItem> = {}): StrokeItem {
  const content: StrokeItem['content'] = {
    points: [
      [0, 0, 0.5],
      [100, 100, 0.5],
    ],
    color: '#1B2028',
    width: 4,
  };
  return { ...buildEnvelope(), type: 'stroke', style: {}, content, ...overrides };
}

export function buildShape(overrides: Partial<ShapeItem> = {}): ShapeItem {
  return {
    ...buildEnvelope(),
    type: 'shape',
    style: {},
    content: { kind: 'rectangle' },
    ...overrides,
  };
}

export function buildFrame(overrides: Partial<FrameItem> = {}): FrameItem {
  return {
    ...buildEnvelope(),
    type: 'frame',
    w: 400,
    h: 400,
    style: {},
    content: { title: 'Frame' },
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<DocumentItem> = {}): DocumentItem {
  const content: DocumentItem['content'] = {
    assetId: randomUUID(),
    fileName: 'Report.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1024,
    uploadState: 'done',
  };
  return { ...buildEnvelope(), type: 'document', style: {}, content, ...overrides };
}

/** An item of a type that only another edition knows. */
export function buildUnknownItem(overrides: Partial<CanvasItem> = {}): CanvasItem {
  return {
    ...buildEnvelope(),
    type: 'poll',
    style: {},
    content: { question: 'Lunch?' },
    ...overrides,
  };
}

export function buildCreateEdit(item: CanvasItem): ItemEdit {
  return { kind: 'create', itemId: item.id, payload: getItemFields(item) };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: PROJECT_ID,
    ownerId: TEST_ACCOUNTS.owner.id,
    ownerName: TEST_ACCOUNTS.owner.displayName,
    name: 'Sprint map',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    thumbnailPath: null,
    deleted: false,
    revision: 0,
    role: 'owner',
    ...overrides,
  };
}
