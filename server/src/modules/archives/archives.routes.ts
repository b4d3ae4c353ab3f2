import { idParamsSchema } from '@ecm/core/common';
import { archiveLinkSchema, archiveParamsSchema } from '@ecm/core/documents';
import { selectionSchema, type Selection } from '@ecm/core/files';
import type { FastifyReply } from 'fastify';
import { attachment } from '../../http/attachment';
import { route, type Caller } from '../../http/route';
import { createArchiveLink, followArchiveLink } from './archive-links';
import { planArchive } from './archive-plan';
import { streamZip } from './zip';

const ZIP = 'application/zip';

async function sendArchive(
  { context, db, actor, reply }: Omit<Caller, 'write'> & { reply: FastifyReply },
  selection: Selection,
): Promise<FastifyReply> {
  const plan = await planArchive(db, actor, selection);
  const { stream, size } = await streamZip(context.storage, plan, actor.language);
  return reply
    .type(ZIP)
    .header('content-disposition', attachment(plan.name))
    .header('content-length', size)
    .send(stream);
}

export const archiveRoutes = [
  route(
    {
      name: 'downloadFolder',
      summary: 'Download a folder as a ZIP, with an index of SHA-256 sums',
      method: 'GET',
      path: '/folders/:id/archive',
      access: 'signedIn',
      params: idParamsSchema,
      produces: ZIP,
    },
    call => sendArchive(call, { folderIds: [call.params.id], fileIds: [] }),
  ),
  route(
    {
      name: 'createArchiveLink',
      summary: 'Get a short-lived link to a ZIP of some folders and files',
      method: 'POST',
      path: '/archives',
      access: 'signedIn',
      body: selectionSchema,
      response: archiveLinkSchema,
      status: 201,
    },
    call => createArchiveLink(call, call.body),
  ),
  route(
    {
      name: 'downloadArchive',
      summary: 'Download the ZIP behind a link, with the rights of the session that made it',
      method: 'GET',
      path: '/archives/:code',
      access: 'public',
      params: archiveParamsSchema,
      produces: ZIP,
    },
    async call => {
      const link = await followArchiveLink(call.db, call.params.code, call.context.now());
      return sendArchive({ ...call, actor: link.actor }, link.selection);
    },
  ),
];
