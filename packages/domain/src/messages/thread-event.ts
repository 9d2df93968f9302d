export type ThreadEvent = { type: "typing"; student_id: string };
