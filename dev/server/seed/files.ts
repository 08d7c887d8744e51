import type { StagedCaller } from '@deskfolk/server/modules/access/actor';
import { writeIncomingFile } from '@deskfolk/server/modules/files/storage';
import { uploadFile } from '@deskfolk/server/modules/files/uploads';
import { Readable } from 'node:stream';
import type { ProjectIds } from './projects';
import { buildPdf, buildStripedPng } from './sample-files';

const LAUNCH_BRIEF = `# Alder launch brief

The Alder range is three solid-wood desks for small home offices.

## Key messages

- Every desk has a warranty of ten years.
- One person can assemble it in fifteen minutes, without tools.
- The wood comes from certified European forests.

## Budget

The launch budget is €18,000, and print takes about a third of it.
`;

const TRAVEL_POLICY = `# Travel policy

- Take the train for journeys under five hours.
- The hotel limit is €140 a night, breakfast included.
- Send receipts within 30 days of coming back.
`;

const PRICE_LIST = `Product,Width (cm),Dealer price (€),Retail price (€)
Alder Compact,100,290,449
Alder Standard,130,350,549
Alder Wide,160,420,649
`;

const PRINTER_QUOTE = [
  'Northside Print: quote 2291',
  '2,000 brochures, 16 pages, recycled paper',
  'Total: EUR 1,840 including delivery',
  'Lead time: five working days from sign-off',
];

const FINISH_COLORS = [
  [222, 190, 146],
  [176, 124, 78],
  [92, 62, 44],
];

export async function seedFiles(caller: StagedCaller, { launch }: ProjectIds): Promise<void> {
  const seeds = [
    { name: 'Travel policy.md', content: Buffer.from(TRAVEL_POLICY) },
    { name: 'Launch brief.md', content: Buffer.from(LAUNCH_BRIEF), projectId: launch },
    { name: 'Price list.csv', content: Buffer.from(PRICE_LIST), projectId: launch },
    { name: 'Printer quote.pdf', content: buildPdf(PRINTER_QUOTE), projectId: launch },
    { name: 'Alder finishes.png', content: buildStripedPng(600, FINISH_COLORS), projectId: launch },
  ];
  await Promise.all(
    seeds.map(async ({ name, content, projectId }) =>
      uploadFile(
        caller,
        { projectId },
        await writeIncomingFile(caller.app, name, Readable.from(content)),
      ),
    ),
  );
}
