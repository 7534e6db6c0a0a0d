import { hasRows } from "@shg/core";
import { useAppStore, useBooks } from "@shg/redux";
import { Divider } from "react-native-paper";
import { Block } from "../../components/Block";
import { Box } from "../../components/primitives/Box";
import { CollisionNotice } from "./CollisionNotice";
import { CommandRow } from "./CommandRow";
import type { Failure } from "./failure";
import { FailureReason } from "./FailureReason";
import { RepairButtons } from "./RepairButtons";

function Collided(failure: Failure) {
    const app = useAppStore();
    const { command } = failure.item;
    const rest = useBooks(() => app.withoutCollisions(command), [app, command]);
    return (
        <>
            <Block>
                <CollisionNotice {...failure} rest={rest} />
            </Block>
            <RepairButtons {...failure} collision={{ hasRest: rest !== null }} />
        </>
    );
}

/** A refused item with its reason, and what she can do about it. */
export function FailedItem(failure: Failure) {
    const { item, error, isOpenGroup } = failure;
    const hasCollided =
        isOpenGroup && hasRows(item.command) && (error.code === "possible_duplicate" || error.code === "exceeds_due");
    return (
        <Box testID="failed-item">
            <CommandRow
                command={item.command}
                subject={item.subject}
                groupName={isOpenGroup ? undefined : item.groupName}
            />
            {hasCollided ? (
                <Collided {...failure} />
            ) : (
                <>
                    <Block>
                        <FailureReason {...failure} />
                    </Block>
                    <RepairButtons {...failure} />
                </>
            )}
            <Divider />
        </Box>
    );
}
