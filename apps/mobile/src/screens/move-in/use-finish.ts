import { useNavigation } from "@react-navigation/native";
import { useSave } from "../../forms/use-save";

/** Ends the guide, whether it was completed or skipped. */
export function useFinish(savedText: string | null) {
    const navigation = useNavigation();
    const { save, isSaving, error } = useSave();
    async function finish(): Promise<void> {
        if (await save({ name: "editGroup", params: {}, body: { movedIn: true } }, { savedText })) navigation.goBack();
    }
    return { finish: () => void finish(), isSaving, error };
}
