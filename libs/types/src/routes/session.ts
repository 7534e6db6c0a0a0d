import * as z from "zod";
import { languageSchema, shortTextSchema, typedPhoneSchema } from "../primitives";
import { get, nothing, patch, post } from "./route";

export const userSchema = z.object({
    uid: z.string(),
    phone: z.string(),
    displayName: z.string(),
    language: languageSchema,
});
export type User = z.infer<typeof userSchema>;

const done = z.object({ ok: z.literal(true) });

/** Open to anyone. */
export const publicRoutes = {
    health: get("/health", "Whether the database is ready", nothing, done),
    requestCode: post(
        "/auth/otp/request",
        "Send a sign-in code",
        z.object({ phone: typedPhoneSchema, language: languageSchema.optional() }),
        done
    ),
    verifyCode: post(
        "/auth/otp/verify",
        "Exchange a code for a token",
        // `language` becomes the user's.
        z.object({ phone: typedPhoneSchema, code: z.string().max(40), language: languageSchema.optional() }),
        z.object({ token: z.string(), user: userSchema })
    ),
};

export const userRoutes = {
    signOut: post("/auth/logout", "End this token", z.unknown(), done),
    me: get("/me", "The signed-in user", nothing, userSchema),
    editMe: patch(
        "/me",
        "Change the user's name or language",
        z.object({ displayName: shortTextSchema, language: languageSchema }).partial(),
        userSchema
    ),
};
