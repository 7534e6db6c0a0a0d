import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import envPaths from "env-paths";
import { OperatorError } from "./operator-error";
import { type SmsGatewayConfig, smsGatewayConfig } from "./sms-config";
import { type Variables, variablesSchema } from "./variables";

export interface TransportConfig {
    tls: { certFile: string; keyFile: string } | undefined;
    trustedProxies: string[];
    devPlainHttp: boolean;
}

/** A limit of 0 is no limit. */
export interface SignInConfig {
    codesPerAddressHour: number;
    dailySmsBudget: number;
    diallingCodes: string[];
}

export interface Config {
    host: string;
    port: number;
    dataDir: string;
    databaseUrl: string | undefined;
    backupsKept: number;
    webDir: string;
    logLevel: Variables["SHG_LOG_LEVEL"];
    transport: TransportConfig;
    requestsPerUserMinute: number;
    signIn: SignInConfig;
    smsGateway: SmsGatewayConfig | undefined;
}

type Environment = Record<string, string | undefined>;

// The same from this file and from the bundle.
const builtWebDir = fileURLToPath(new URL("../../../mobile/dist/web", import.meta.url));

function parseVariables(environment: Environment): Variables {
    // An empty variable counts as unset, since Compose and systemd pass them on.
    const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
    const parsed = variablesSchema.safeParse(Object.fromEntries(given));
    if (parsed.success) return parsed.data;
    // Values are left out: some hold passwords.
    throw new OperatorError(
        parsed.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`).join("\n")
    );
}

function transportConfig(variables: Variables): TransportConfig {
    const { SHG_TLS_CERT: certFile, SHG_TLS_KEY: keyFile } = variables;
    if (!certFile !== !keyFile) throw new OperatorError("Set both SHG_TLS_CERT and SHG_TLS_KEY, or neither.");
    return {
        tls: certFile && keyFile ? { certFile, keyFile } : undefined,
        trustedProxies: variables.SHG_TRUSTED_PROXY ?? [],
        devPlainHttp: variables.SHG_DEV_PLAIN_HTTP,
    };
}

/** Throws an `OperatorError` that names each wrong variable. */
export function loadConfig(environment: Environment): Config {
    const variables = parseVariables(environment);
    return {
        host: variables.HOST,
        port: variables.PORT,
        dataDir: resolve(variables.SHG_DATA_DIR ?? envPaths("shg-manager", { suffix: "" }).data),
        databaseUrl: variables.DATABASE_URL,
        backupsKept: variables.SHG_BACKUPS_KEPT,
        webDir: resolve(variables.SHG_WEB_DIR ?? builtWebDir),
        logLevel: variables.SHG_LOG_LEVEL,
        transport: transportConfig(variables),
        requestsPerUserMinute: variables.SHG_RATE_LIMIT,
        signIn: {
            codesPerAddressHour: variables.SHG_SIGN_IN_LIMIT,
            dailySmsBudget: variables.SHG_SMS_DAILY_BUDGET,
            diallingCodes: variables.SHG_SMS_COUNTRIES,
        },
        smsGateway: smsGatewayConfig(variables),
    };
}
