import * as z from 'zod';
import { emailField, feedbackField, signInCodeField } from './fields';

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show, in the language of Accept-Language'),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each refused field'),
});

export const serverInfoSchema = z.object({
  codeIsPrinted: z.boolean().describe("Sign-in codes go to the server's terminal, not by mail"),
  sampleData: z.boolean().describe('The database is a throw-away one with generated households'),
  sendsMail: z.boolean().describe('The server can mail its users'),
  hasTeam: z.boolean().describe('Feedback and switch requests are mailed to someone'),
  operatorContact: z.string().nullable().describe('Who runs this server, and how to reach them'),
});

export const codeRequestSchema = z.object({ email: emailField });
export const signInSchema = z.object({ email: emailField, code: signInCodeField });
export const sessionSchema = z.object({ token: z.string() });
export const signOutSchema = z
  .object({ everywhere: z.boolean().optional().describe("Ends all of the user's sessions") })
  .nullish();
export const feedbackSchema = z.object({
  id: z.guid().optional().describe('A repeated id stores and mails nothing'),
  text: feedbackField,
});

export const accountExportSchema = z.object({
  exportedAt: z.iso.datetime(),
  tables: z
    .record(z.string(), z.record(z.string(), z.unknown()).array())
    .describe("The user's rows in each table"),
});

export type AccountExport = z.infer<typeof accountExportSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
export type ServerInfo = z.infer<typeof serverInfoSchema>;
