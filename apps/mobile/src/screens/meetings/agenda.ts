import type { Meeting } from "@shg/types";
import * as z from "zod";
import { typed } from "../../forms/typed";

export const BLANK_ITEM = { item: "", decision: "" };

/** An item is removed by emptying it. */
export const agendaSchema = z
    .array(z.object({ item: typed.note(), decision: typed.note() }))
    .transform((agenda) => agenda.filter(({ item, decision }) => item || decision));

export const agendaAsTyped = (meeting: Meeting | undefined): Meeting["agenda"] =>
    meeting?.agenda.length ? meeting.agenda : [BLANK_ITEM];
