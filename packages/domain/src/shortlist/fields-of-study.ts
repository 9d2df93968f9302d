/**
 * Subjects by area, each with the names that students and registers give it. The first
 * subject of an area is the area itself.
 */
const AREAS = [
  [
    "computing, computer, cs, cse, it, ict, information technology, informatics, software, software engineering, computer engineering, computer science engineering, computer science and engineering, computer applications, bca, mca, programming, information systems",
    "data, big data, data science, analytics, business analytics",
    "ai, artificial intelligence, machine learning, ml, aiml",
    "cyber, cybersecurity, information security",
  ],
  [
    "business, business administration, business management, international business, management, commerce, mba, bba, bcom, mim, entrepreneurship",
    "finance, accounting, accountancy, banking, fintech",
    "marketing",
    "hr, hrm, human resource, human resource management",
    "supply chain, logistics, supply chain management",
  ],
  [
    "engineering, btech, mtech, beng, meng",
    "mechanical, mechanical engineering, automotive engineering, mechatronics, robotics",
    "civil, civil engineering, structural engineering",
    "electrical, electronics, ece, eee, electrical engineering, electronics engineering, electronics and communication, electronics and communication engineering",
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
    "sociology",
    "social work",
    "history",
    "literature",
    "philosophy",
  ],
  [
    "arts, creative arts, fine arts, performing arts, visual arts",
    "design",
    "fashion, fashion design",
    "animation",
    "ux, ux design",
    "media, film, journalism, mass communication",
    "music",
    "theatre, drama",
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

/** Before a subject, as in "B.Tech CSE", it names only the degree. Alone, it means engineering. */
const ENGINEERING_DEGREE = /^\s*[bm] ?(tech|eng)\b(?=.*\p{L})/u;

/** Lower-case singular words between single spaces, so that "I.T." is "it" and "Maths" is "math". */
function spaced(text: string): string {
  const words = text
    .toLowerCase()
    .replaceAll(/[.'’]/g, "")
    .replace(ENGINEERING_DEGREE, "")
    .replaceAll(/[&/,+]/g, " and ")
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

/** Words that name a degree or join others, and say nothing of the subject. */
const FILLERS = new Set(
  spaced(
    "a an and or the in of with for studies degree course program programme general applied advanced honours hons bachelors masters diploma postgraduate undergraduate ug pg ba ma bs ms be me bsc msc",
  ).split(" "),
);

/** One of the things that a text names, as each half of "Data Science and AI" does. */
interface Topic {
  /** Several where it blends them, as "Engineering Management" does. */
  subjects: Subject[];
  hasUnknownWord: boolean;
  /** An unknown word leads, as in "Sports Management", so it may be another thing altogether. */
  isQualified: boolean;
}

function topicsIn(words: string): Topic[] {
  let marked = words;
  for (const [index, { name }] of NAMES.entries()) marked = marked.replaceAll(name, ` #${index} `);
  return marked.split(/ (?:and|or) /).map((part) => {
    const found = part
      .split(" ")
      .filter((word) => !FILLERS.has(word) && word !== "science")
      .map((word) => (word.startsWith("#") ? NAMES[Number(word.slice(1))]?.subject : undefined));
    return {
      subjects: found.filter((subject) => subject !== undefined),
      hasUnknownWord: found.includes(undefined),
      isQualified: found[0] === undefined,
    };
  });
}

function isTaught(wanted: Subject, { subjects, isQualified }: Topic): boolean {
  return subjects.some(
    (taught) =>
      !(isQualified && taught.isWholeArea) &&
      (wanted === taught || (wanted.isWholeArea && wanted.area === taught.area)),
  );
}

function areasOf(topics: Topic[]): string[][] {
  return topics.flatMap(({ subjects }) => subjects.map(({ area }) => area));
}

export type Closeness = "same" | "related" | "other";

/**
 * Tells how close each of an institute's fields is to the one that a student typed.
 * A field with a word that we do not know is the same only as one with all its words.
 */
export function closenessTo(wanted: string): (offered: string) => Closeness {
  const wantedWords = spaced(wanted);
  const sought = topicsIn(wantedWords);
  const understood = sought.some(({ hasUnknownWord }) => hasUnknownWord)
    ? []
    : sought.filter(({ subjects }) => subjects.length > 0);
  const keyWords = wantedWords.split(" ").filter((word) => !FILLERS.has(word));
  const areas = areasOf(sought);
  return (offered) => {
    const words = spaced(offered);
    const taught = topicsIn(words);
    const isSame =
      understood.length > 0
        ? understood.some(({ subjects }) =>
            subjects.every((subject) => taught.some((topic) => isTaught(subject, topic))),
          )
        : keyWords.length > 0 && keyWords.every((word) => words.includes(` ${word} `));
    if (isSame) return "same";
    return areasOf(taught).some((area) => areas.includes(area)) ? "related" : "other";
  };
}
