// Prints the preview's PDFs, since a web page cannot print to a file.
import { chromium } from '@playwright/test';
import express from 'express';
import { z } from 'zod';

import { getChromiumLaunchOptions } from '@/dev/chromium';

import { PRINT_SERVER_HOST, PRINT_SERVER_PORT, PRINT_URL } from './address';
import { printPdf } from './print-pdf';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const jobSchema = z.object({ html: z.string(), widthPt: z.number().positive(), heightPt: z.number().positive() });

const app = express();
app.use((request, response, next) => {
  const origin = request.get('Origin') ?? '';
  if (!LOOPBACK_ORIGIN_PATTERN.test(origin)) return void response.sendStatus(403);
  response.set('Access-Control-Allow-Origin', origin);
  next();
});
// The preview sends its JSON as text/plain, which needs no preflight request.
app.post('/print', express.json({ type: 'text/plain', limit: '20mb' }), async (request, response) => {
  const job = jobSchema.safeParse(request.body).data;
  if (!job) return void response.sendStatus(400);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    response.type('pdf').send(await printPdf(browser, job));
  } finally {
    await browser.close();
  }
});
app.listen(PRINT_SERVER_PORT, PRINT_SERVER_HOST, (error) => {
  if (error) throw error;
  console.log(`Print server for the preview: ${PRINT_URL}`);
});
