/**
 * Subjects by area, each with the names that students and registers give it. The first
 * subject of an area is the area itself.
 */
const AREAS = [
  [
    "computing, computer, cs, cse, it, ict, information technology, informatics, software, software engineering, computer engineering, bca, mca, programming, information systems",
    "data, data science, analytics, business analytics",
    "ai, artificial intelligence, machine learning, ml, aiml",
    "cyber, cybersecurity, information security",
  ],
  [
    "business, management, commerce, mba, bba, bcom, mim, entrepreneurship",
    "finance, accounting, accountancy, banking, fintech",
    "marketing",
    "hr, hrm, human resource, human resource management",
    "supply chain, logistics, supply chain management",
  ],
  [
    "engineering, btech, mtech, beng, meng",
    "mechanical, mechanical engineering, automotive engineering, mechatronics, robotics",
    "civil, civil engineering, structural engineering",
    "electrical, electronics, ece, eee, electrical engineering, electronics engineering",
    "chemical engineering",
    "aerospace, aerospace engineering, aeronautical engineering",
  ],
  [
    "health, healthcare, health sciences",
    "nursing, midwifery",
    "medicine, medical, mbbs",
    "dentistry, dental, bds",
    "pharmacy, pharma, pharmacology",
    "public health, mph, epidemiology",
    "physiotherapy, physio, physical therapy",
  ],
  [
    "natural sciences, physical sciences, natural and physical sciences",
    "biology, life sciences, biological sciences, biotech, biotechnology, microbiology, biochemistry",
    "physics",
    "chemistry",
    "mathematics, math, statistics",
  ],
  [
    "social sciences, humanities, society, liberal arts",
    "psychology",
    "economics",
    "law, llb, llm, legal",
    "politics, political science, international relations, public policy",
    "sociology, social work",
    "history, literature, philosophy",
  ],
  [
    "arts, creative arts, fine arts",
    "design, fashion, animation, ux",
    "media, film, journalism, mass communication",
    "music, theatre, drama",
  ],
  [
    "hospitality, hotel management, hospitality management",
    "tourism",
    "culinary, culinary arts, cookery",
  ],
  ["architecture, building, construction, construction management"],
  ["education, teaching"],
  ["agriculture, farming, horticulture", "environment, environmental, sustainability"],
];

interface Subject {
  area: string[];
  isWholeArea: boolean;
}

/** Lower-case singular words between single spaces, so that "I.T." is "it" and "Maths" is "math". */
function spaced(text: string): string {
  const words = text
    .toLowerCase()
    .replaceAll(".", "")
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return ` ${(words ?? []).map((word) => word.replace(/(.{3})s$/, "$1")).join(" ")} `;
}

/** Longest first, so that "software engineering" is found before "engineering" can be. */
const NAMES = AREAS.flatMap((area) =>
  area.flatMap((names, index) => {
    const subject = { area, isWholeArea: index === 0 };
    return names.split(",").map((name) => ({ name: spaced(name), subject }));
  }),
).sort((a, b) => b.name.length - a.name.length);

function subjectsIn(words: string): Subject[] {
  let rest = words;
  return NAMES.flatMap(({ name, subject }) => {
    if (!rest.includes(name)) return [];
    rest = rest.replace(name, " | ");
    return [subject];
  });
}

export type Closeness = "same" | "related" | "other";

/** Tells how close each of an institute's fields is to the one that a student typed. */
export function closenessTo(wanted: string): (offered: string) => Closeness {
  const wantedWords = spaced(wanted);
  const sought = subjectsIn(wantedWords);
  return (offered) => {
    const words = spaced(offered);
    const taught = subjectsIn(words);
    const isSame =
      sought.length > 0
        ? taught.some((subject) =>
            sought.some((one) => one === subject || (one.isWholeArea && one.area === subject.area)),
          )
        : words.includes(wantedWords);
    if (isSame) return "same";
    return taught.some(({ area }) => sought.some((one) => one.area === area)) ? "related" : "other";
  };
}
