import type { FastifyInstance } from 'fastify';

import { html } from '@/domain/shared/html';

import type { Settings } from '../settings';

const PAGE = html`<!doctype html>
  <html lang="en">
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Plan information</title>
      <style>
        body {
          max-width: 720px;
          margin: auto;
          padding: 16px;
          font:
            1rem/1.5 system-ui,
            sans-serif;
          color: #24322d;
          background: #faf7f0;
          overflow-wrap: break-word;
        }
      </style>
    </head>
    <body>
      <main>
        <h1>Plan information</h1>
        <h2>Can I use MailRx?</h2>
        <p>
          Yes, if your health plan includes our prescription benefits. Look at
          your member ID card or your plan's summary of benefits, or ask whoever
          provides your plan.
        </p>
        <h2>What does my plan cover?</h2>
        <p>
          Sign in and open Drug cost and coverage to see whether a medicine is
          covered, and what it costs by mail and at a pharmacy.
        </p>
        <h2>Who can help?</h2>
        <p>
          Call the number on your member ID card. In an emergency, call 911.
        </p>
      </main>
    </body>
  </html>`;

/** The operator's own page when there is one. */
export function servePlanInformation(
  fastify: FastifyInstance,
  { PLAN_INFO_URL }: Settings,
): void {
  fastify.get(
    '/api/pages/plan-information',
    { schema: { hide: true } },
    (_request, reply) =>
      PLAN_INFO_URL
        ? reply.redirect(new URL(PLAN_INFO_URL).href)
        : reply.type('text/html; charset=utf-8').send(PAGE.text),
  );
}
