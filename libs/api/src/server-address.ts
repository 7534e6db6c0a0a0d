type ParsedServerAddress = { ok: true; value: string } | { ok: false; problem: "invalid" | "not_https" };

// Stricter than `URL`: no user, query or fragment.
const addressPattern =
    /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/*$/i;

/** An address as typed, in the one spelling under which its token and queue are kept. HTTPS unless it says otherwise. */
export function parseServerAddress(text: string, allowsPlainHttp: boolean): ParsedServerAddress {
    const [, typedScheme = "https", host, typedPort, path = ""] = addressPattern.exec(text.trim()) ?? [];
    const scheme = typedScheme.toLowerCase();
    const defaultPort = scheme === "https" ? 443 : 80;
    const port = Number(typedPort ?? defaultPort);
    if (host === undefined || port < 1 || port > 65_535) return { ok: false, problem: "invalid" };
    if (scheme === "http" && !allowsPlainHttp) return { ok: false, problem: "not_https" };
    return { ok: true, value: `${scheme}://${host.toLowerCase()}${port === defaultPort ? "" : `:${port}`}${path}` };
}
