import type { ScreenProps } from "../../navigation/types";
import { EditGroup } from "./EditGroup";
import { NewGroup } from "./NewGroup";

export function GroupForm({ route }: ScreenProps<"GroupForm">) {
    return route.params?.edit ? <EditGroup /> : <NewGroup />;
}
