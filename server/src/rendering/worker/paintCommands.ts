import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type {
  DrawCommand,
  ImageCommand,
  PathCommand,
  TextCommand,
} from '@inkhall/core/drawing/types';
import type { FontFamily } from '@inkhall/core/text/textLayout';
import { GlobalFonts, Path2D, loadImage, type SKRSContext2D } from '@napi-rs/canvas';

const FONT_DIRECTORY = path.resolve(__dirname, '../../../../assets/fonts');
const FONT_FAMILIES: FontFamily[] = ['Inter-Regular', 'Inter-Medium', 'Inter-SemiBold'];

/** Phones take the direction of a line from its first letter. */
const RIGHT_TO_LEFT_PATTERN =
  /^\P{Letter}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}]/u;

/** Registers the app's fonts. Skia takes the scripts that they lack from the system's fonts. */
export function registerFonts(): void {
  for (const fontFamily of FONT_FAMILIES) {
    const fontPath = path.join(FONT_DIRECTORY, `${fontFamily}.ttf`);
    if (!GlobalFonts.registerFromPath(fontPath, fontFamily)) {
      throw new Error(`Font file ${fontPath} cannot be read`);
    }
  }
}

function paintPath(context: SKRSContext2D, { data, paint, placement }: PathCommand): void {
  if (placement) {
    context.scale(placement.scale, placement.scale);
  }
  context.globalAlpha = paint.opacity ?? 1;
  if (paint.strokeWidth === undefined) {
    context.fillStyle = paint.color;
    context.fill(new Path2D(data));
    return;
  }
  context.strokeStyle = paint.color;
  context.lineWidth = paint.strokeWidth;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.setLineDash(paint.dashPattern ?? []);
  context.stroke(new Path2D(data));
}

function paintText(
  context: SKRSContext2D,
  { text, fontFamily, fontSize, color }: TextCommand,
): void {
  context.font = `${fontSize}px ${fontFamily}`;
  context.fillStyle = color;
  context.direction = RIGHT_TO_LEFT_PATTERN.test(text) ? 'rtl' : 'ltr';
  context.textAlign = 'left';
  // Skia receives a C string, which cannot hold U+0000.
  context.fillText(text.replaceAll('\0', ''), 0, 0);
}

async function paintImage(context: SKRSContext2D, command: ImageCommand): Promise<void> {
  const image = await loadImage(await readFile(command.uri));
  const scale = Math.min(command.width / image.width, command.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(
    image,
    (command.width - width) / 2,
    (command.height - height) / 2,
    width,
    height,
  );
}

/** Paints `commands` in order. The `uri` of an image command is a file path. */
export async function paintCommands(
  context: SKRSContext2D,
  commands: DrawCommand[],
): Promise<void> {
  for (const command of commands) {
    context.save();
    if (command.placement) {
      context.translate(command.placement.x, command.placement.y);
      context.rotate(command.placement.rotation);
    }
    if (command.kind === 'path') {
      paintPath(context, command);
    } else if (command.kind === 'text') {
      paintText(context, command);
    } else {
      await paintImage(context, command);
    }
    context.restore();
  }
}
