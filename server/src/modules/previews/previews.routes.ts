import { idParamsSchema } from '@ecm/core/common';
import { documentSchema, excerptSchema, pageParamsSchema } from '@ecm/core/documents';
import { route } from '../../http/route';
import { readDocument, readExcerpt, readPicture } from './previews';

const JPEG = 'image/jpeg';
const aboutFile = { method: 'GET', access: 'signedIn', params: idParamsSchema } as const;

export const previewRoutes = [
  route(
    {
      ...aboutFile,
      name: 'getThumbnail',
      summary: 'A small picture of an image, or of the first page of a PDF',
      path: '/files/:id/thumbnail',
      produces: JPEG,
    },
    async call => call.reply.type(JPEG).send(await readPicture(call, call.params.id, 'thumbnail')),
  ),
  route(
    {
      ...aboutFile,
      name: 'getPage',
      summary: 'A page of a PDF or an image, counted from 1',
      path: '/files/:id/pages/:n',
      params: pageParamsSchema,
      produces: JPEG,
    },
    async call =>
      call.reply.type(JPEG).send(await readPicture(call, call.params.id, call.params.n)),
  ),
  route(
    {
      ...aboutFile,
      name: 'getDocument',
      summary: "A file's path, its page count, and whether its text has been read",
      path: '/files/:id/document',
      response: documentSchema,
    },
    call => readDocument(call, call.params.id),
  ),
  route(
    {
      ...aboutFile,
      name: 'getExcerpt',
      summary: 'The start of a text file, decoded',
      path: '/files/:id/excerpt',
      response: excerptSchema,
    },
    call => readExcerpt(call, call.params.id),
  ),
];
