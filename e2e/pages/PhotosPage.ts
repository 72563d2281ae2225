import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { projectRoot } from '../support/environment';
import { VisitPage } from './VisitPage';

export const roomPhotoPath = path.join(projectRoot, 'dev/demo/images/room.jpg');
export const outsideWallPhotoPath = path.join(projectRoot, 'dev/demo/images/outside-wall.jpg');

/** Fractions of the canvas's width and height. */
type CanvasPoint = [x: number, y: number];

const zigzag: CanvasPoint[] = [
  [0.2, 0.25],
  [0.4, 0.6],
  [0.6, 0.25],
  [0.8, 0.6],
];

/** A visit's Photos tab, with its viewers and canvases. */
export class PhotosPage {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
  ) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** From any tab of a visit. */
  async open(): Promise<void> {
    await new VisitPage(this.page).openTab('Photos');
  }

  async addPhotos(...filePaths: string[]): Promise<void> {
    await this.getButton('Add photo').click();
    await this.app.chooseFiles(this.getButton(/Choose from library/), filePaths);
    await expect(this.page.getByRole('heading', { name: 'Add a photo' })).toBeHidden();
  }

  /** From the tab. */
  async openAnnotator(photoName: string | RegExp = /^Whole site photo 1/): Promise<void> {
    await this.getButton(photoName).click();
    await this.getButton(/^(Mark up|Edit marks)$/).click();
  }

  /** Chooses a tool or a colour. */
  async choose(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Drags the pointer through `points`. One point is a tap. */
  async draw(...points: CanvasPoint[]): Promise<void> {
    const canvas = this.page.getByRole('img', { name: /^(Photo to mark up|Sketch sheet|Signature)$/ });
    await canvas.hover();
    const box = (await canvas.boundingBox())!;
    for (const [index, [x, y]] of points.entries()) {
      await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height, {
        steps: index === 0 ? 1 : 6,
      });
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  async addText(point: CanvasPoint, text: string): Promise<void> {
    await this.choose('Text');
    await this.draw(point);
    await this.page.getByLabel('Wording').fill(text);
    await this.getButton('Done').click();
  }

  /** Saves the canvas and waits for its viewer. */
  async save(): Promise<void> {
    await this.getButton('Save').click();
    await expect(this.getButton('View full screen')).toBeVisible();
  }

  /** Adds an untagged photo to a visit that has none, draws a stroke in `colorLabel`, and returns to the tab. */
  async addMarkedPhoto(colorLabel = 'Red'): Promise<void> {
    await this.addPhotos(roomPhotoPath);
    await this.openAnnotator();
    await this.choose(colorLabel);
    await this.draw(...zigzag);
    await this.save();
    await this.getButton('Back').click();
  }
}
