import { useNavigation } from "@react-navigation/native";
import { useSession } from "@shg/redux";
import { Block } from "../../components/Block";
import { Notice } from "../../components/Notice";
import { useTranslation } from "../../i18n";

/** For the screens before a group is open, which have no sync status line to say this. */
export function ExpiredNotice() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (!useSession().expired) return null;
    return (
        <Block>
            <Notice
                tone="warning"
                action={{ icon: "login", label: t("auth.signIn"), onPress: () => navigation.navigate("SignIn") }}
            >
                {t("auth.expired")}
            </Notice>
        </Block>
    );
}
