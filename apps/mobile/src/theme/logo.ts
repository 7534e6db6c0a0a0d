const WOMEN = 8;

function at(turns: number, radius: number) {
    const angle = (turns / WOMEN) * 2 * Math.PI;
    return { x: (radius * Math.sin(angle)).toFixed(2), y: (-radius * Math.cos(angle)).toFixed(2) };
}

function shoulders(seat: number): string {
    const [from, middle, to] = [at(seat - 0.3, 45), at(seat, 42), at(seat + 0.3, 45)];
    return `M${from.x} ${from.y}Q${middle.x} ${middle.y} ${to.x} ${to.y}`;
}

const seats = Array.from({ length: WOMEN }, (_, seat) => seat);
const rupee = "M-10 -14H11M-10 -6H11M-10 -14H-4C8 -14 8 2 -4 2H-9L5 16";

/** Women seated in a ring around a rupee, in a square from -50 to 50. */
export const logo = {
    heads: seats.map((seat) => at(seat, 33)),
    headRadius: 6,
    strokes: [rupee, ...seats.map(shoulders)].join(""),
    strokeWidth: 4.5,
};
