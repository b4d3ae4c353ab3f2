import { idParamsSchema } from '@ecm/core/common';
import { checked } from '@ecm/core/problems';
import { uploadedFileSchema, uploadFieldsSchema, uploadHeadersSchema } from '@ecm/core/uploads';
import { z } from 'zod';
import { route } from '../../http/route';
import { requireFile } from '../files/file-access';
import { drainRequest } from './drain';
import { sendContent } from './send-content';
import { uploadFile } from './upload-file';

export const uploadRoutes = [
  route(
    {
      name: 'uploadFile',
      summary: 'Upload a file; a scan may repeat the part `file`, once for each page',
      method: 'POST',
      path: '/folders/:id/files',
      access: 'signedIn',
      params: idParamsSchema,
      headers: uploadHeadersSchema,
      multipart: uploadFieldsSchema.extend({ file: z.file() }),
      response: uploadedFileSchema,
      status: 201,
    },
    async ({ params, request, reply, ...caller }) => {
      try {
        const idempotencyKey = checked(uploadHeadersSchema, request.headers)['idempotency-key'];
        return await uploadFile(caller, { folderId: params.id, idempotencyKey, body: request.raw });
      } catch (error) {
        await drainRequest(reply);
        throw error;
      }
    },
  ),
  route(
    {
      name: 'getFileContent',
      summary: "Download a file's bytes, or one range of them",
      method: 'GET',
      path: '/files/:id/content',
      access: 'signedIn',
      params: idParamsSchema,
      headers: z.object({ range: z.string().optional() }),
      produces: 'application/octet-stream',
    },
    async ({ context, db, actor, params, reply }) =>
      sendContent(context.storage, await requireFile(db, actor, params.id, 'read'), reply),
  ),
];
