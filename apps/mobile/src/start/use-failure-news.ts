import { useFailedItems } from "@shg/redux";
import { useEffect, useRef } from "react";
import { hideGoodNews } from "../components/toast";

/** "Saved" must not stay in view beside the failure of that same entry. */
export function useFailureNews(): void {
    const count = useFailedItems().length;
    const known = useRef(count);
    useEffect(() => {
        if (count > known.current) hideGoodNews();
        known.current = count;
    }, [count]);
}
