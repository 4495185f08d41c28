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
});

export const codeRequestSchema = z.object({ email: emailField });
export const signInSchema = z.object({ email: emailField, code: signInCodeField });
export const sessionSchema = z.object({ token: z.string() });
export const feedbackSchema = z.object({ text: feedbackField });

export type Refusal = z.infer<typeof refusalSchema>;
export type ServerInfo = z.infer<typeof serverInfoSchema>;
