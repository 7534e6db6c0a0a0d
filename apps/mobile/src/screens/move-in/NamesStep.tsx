import { useNavigation } from "@react-navigation/native";
import { foldText, hasEverSaved, saversOf } from "@shg/core";
import { useBooks, useMe } from "@shg/redux";
import type { Member } from "@shg/types";
import * as z from "zod";
import { Block } from "../../components/Block";
import { Button } from "../../components/Button";
import { TextField } from "../../components/fields/TextField";
import { FormError } from "../../components/FormError";
import { List } from "../../components/List";
import { ListRow } from "../../components/ListRow";
import { Subheading } from "../../components/Subheading";
import type { Draft } from "../../forms/draft";
import { phoneText, typed } from "../../forms/typed";
import { useSave } from "../../forms/use-save";
import { useTranslation } from "../../i18n";
import type { StepProps } from "./steps";
import { StepScreen } from "./StepScreen";
import { useStepForm } from "./use-step-form";

const isNamed = (member: Member, name: string) => foldText(member.name) === foldText(name);

export function NamesStep({ group, guide }: StepProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const me = useMe();
    // Newest first, so that the name just added shows above the keyboard.
    const members = useBooks((books) => saversOf(books).reverse());
    const myself = useSave();

    const joinDate = group.formationDate;
    const bookkeeper = me && !hasEverSaved(me) ? me : undefined;
    const addMyself = ({ id }: Member): Draft => ({
        name: "editMember",
        params: { id },
        body: { saves: true, joinDate },
    });
    const isNew = (name: string) => !members.some((member) => isNamed(member, name));

    const { form, leaveFor, saveAndStay } = useStepForm(guide, {
        schema: z.object({ name: typed.name().refine(isNew, t("moveIn.names.taken")) }),
        defaults: { name: "" },
        command: ({ name }) =>
            bookkeeper && isNamed(bookkeeper, name)
                ? addMyself(bookkeeper)
                : { name: "addMember", params: {}, body: { name, joinDate } },
        onSaved(): void {
            form.startOver();
        },
    });

    const header = (
        <>
            <Block>
                <TextField
                    control={form.control}
                    name="name"
                    label={t("moveIn.names.name")}
                    hint={t("moveIn.names.hint")}
                    autoCapitalize="words"
                    autoCorrect={false}
                    keepsFocus
                    onSubmit={saveAndStay}
                />
                {myself.error ? <FormError>{myself.error}</FormError> : null}
            </Block>
            <Block row>
                <Button mode="tonal" icon="plus" label={t("common.add")} onPress={saveAndStay} />
                {bookkeeper && (
                    <Button
                        mode="text"
                        icon="account-plus-outline"
                        label={t("members.addMyself")}
                        onPress={() => void myself.save(addMyself(bookkeeper), { savedText: null })}
                    />
                )}
            </Block>
            <Subheading>{t("moveIn.names.count", { number: members.length })}</Subheading>
        </>
    );
    return (
        <StepScreen guide={guide} form={form} leaveFor={leaveFor} body="list">
            <List
                items={members}
                keyOf={({ id }) => id}
                header={header}
                renderItem={({ id, name, phone }) => (
                    <ListRow
                        icon="account"
                        title={name}
                        description={phoneText(phone)}
                        onPress={() => navigation.navigate("MemberForm", { memberId: id })}
                    />
                )}
            />
        </StepScreen>
    );
}
