export const GROUP = "सावित्रीबाई महिला बचत गट";
export const BANK = "महाराष्ट्र ग्रामीण बँक";
export const DAIRY = "दूध विक्री";

export const treasurer = "सुनीता पाटील";
export const secretary = "मंगल जाधव";
export const asha = "आशा कांबळे";
export const meena = "मीना शिंदे";
export const rekha = "रेखा पवार";
export const lata = "लता मोरे";
export const kamal = "कमल गायकवाड";
export const shobha = "शोभा चव्हाण";
export const nanda = "नंदा भोसले";
export const usha = "उषा माने";
export const vimal = "विमल साळुंखे";
export const anita = "अनिता देशमुख";

/** The fourteen besides the treasurer. Those who are given no number, Kamal among them, have no phone. */
export const others = [
    secretary,
    asha,
    meena,
    rekha,
    lata,
    kamal,
    shobha,
    nanda,
    usha,
    vimal,
    anita,
    "सरिता कदम",
    "ज्योती सावंत",
    "पुष्पा थोरात",
];
