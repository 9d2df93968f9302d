import { getProfile, resetPassword } from "@overseas/domain/accounts/endpoints";
import { getStudent, listStudents } from "@overseas/domain/caseload/endpoints";
import { CLOSE_UNAUTHORISED } from "@overseas/domain/contract/live-event";
import { describe, expect, test } from "vitest";
import { assignWaitingStudents } from "../../features/assignments/assignment.ts";
import { testServer } from "../../testing/test-server.ts";
import { commandsOn } from "./testing/run-command.ts";

const server = await testServer();
const overseas = commandsOn(server.platform);
const counsellorOf = async (student) => (await student.call(getProfile)).counsellor_id;
const several = (count, make) => Promise.all(Array.from({ length: count }, make));
const useCode = (email, { out }) =>
  server.anonymous.attempt(resetPassword, {
    body: { email, code: /\w{4}-\w{4}-\w{4}$/m.exec(out)[0], new_password: "a new password" },
  });

describe("staff add", () => {
  test("takes the branch's waiting students, and prints a code that works once", async () => {
    const branch = await server.branch({ code: "NSK", name: "Nashik" });
    const student = await server.student(undefined, { branch_id: branch.id });
    const socket = await student.listen();

    const added = await overseas(
      ..."staff add Ravi@Example.com --branch nsk --name".split(" "),
      " Ravi Rao ",
    );
    expect(added.out).toContain("Added Ravi Rao at Nashik. Assigned 1 waiting student.");
    await expect.poll(() => socket.events[0]?.topics).toContain("profile");
    socket.close();

    const { body } = await useCode("ravi@example.com", added);
    expect(body.profile).toMatchObject({ role: "counsellor", id: await counsellorOf(student) });
    expect((await useCode("ravi@example.com", added)).status).toBe(400);
    expect((await overseas("staff", "list", "--branch", "Nashik")).out).toBe(
      [
        "NAME      EMAIL             BRANCH  STUDENTS  STATUS",
        "Ravi Rao  ravi@example.com  Nashik  1         active",
      ].join("\n"),
    );
  });

  test("says what is wrong", async () => {
    const { student, counsellor } = await server.pair();
    await server.branch();
    const add = async (email, branch = counsellor.branch_id) =>
      (await overseas("staff", "add", email, "--name", "A B", "--branch", branch)).err;
    expect(await add("not an address")).toContain("Enter an e-mail address");
    expect(await add(counsellor.email)).toContain("is a counsellor already");
    expect(await add(student.email)).toContain("is a student");
    expect(await add("a@example.com", "Atlantis")).toContain("No branch has the code or name");
    expect(await add("a@example.com", "Pune")).toContain('Several branches are named "Pune"');
  });
});

describe("staff disable", () => {
  test("ends access at once, and shares the students among the least loaded", async () => {
    const leaving = await server.counsellor();
    const [busy, free] = await several(2, () =>
      server.counsellor({ branch_id: leaving.branch_id }),
    );
    await several(2, () => server.student(busy));
    const students = await several(4, () => server.student(leaving));
    const [theirSocket, studentSocket] = [await leaving.listen(), await students[0].listen()];

    const { out } = await overseas("staff", "disable", leaving.email);
    expect(out).toBe(`Disabled ${leaving.email}. Handed on 4 students.`);
    expect((await leaving.attempt(listStudents)).status).toBe(401);
    await expect.poll(theirSocket.closedWith).toBe(CLOSE_UNAUTHORISED);
    await expect.poll(() => studentSocket.events[0]?.topics).toContain("profile");
    studentSocket.close();

    const taken = (await free.call(listStudents)).items;
    expect(taken.map(({ handed_over }) => handed_over)).toEqual([true, true, true]);
    expect((await busy.call(listStudents)).items).toHaveLength(3);
    expect((await overseas("password-code", leaving.email)).failed).toBe(true);
  });

  test("leaves students waiting where nobody is left, until someone is enabled", async () => {
    const { student, counsellor } = await server.pair();
    const { out } = await overseas("staff", "disable", counsellor.email);
    expect(out).toContain("1 student must wait");
    const waiting = await overseas("students", "list", "--waiting", "--json");
    expect(JSON.parse(waiting.out)).toContainEqual(expect.objectContaining({ id: student.id }));

    expect((await overseas("staff", "enable", counsellor.email)).out).toContain("1 waiting");
    expect(await counsellorOf(student)).toBe(counsellor.id);
  });

  test("hands everyone to a named successor, who must be someone else and active", async () => {
    const { student, counsellor } = await server.pair();
    const [successor, gone] = await several(2, () => server.counsellor());
    await overseas("staff", "disable", gone.email);
    const disable = (to) => overseas("staff", "disable", counsellor.email, "--to", to.email);
    expect((await disable(gone)).err).toContain("is disabled");
    expect((await disable(counsellor)).failed).toBe(true);
    expect((await counsellor.attempt(listStudents)).status).toBe(200);

    await disable(successor);
    expect(await counsellorOf(student)).toBe(successor.id);
  });

  test("leaves nobody with the disabled counsellor, though students sign up meanwhile", async () => {
    const leaving = await server.counsellor();
    const { branch_id } = leaving;
    const staying = await server.counsellor({ branch_id });
    const signUp = async () => {
      const student = await server.student(undefined, { branch_id });
      await assignWaitingStudents(server.platform, branch_id);
      return student;
    };
    const [students, { failed }] = await Promise.all([
      several(12, signUp),
      overseas("staff", "disable", leaving.email),
    ]);
    expect(failed).toBe(false);
    expect(new Set(await Promise.all(students.map(counsellorOf)))).toEqual(new Set([staying.id]));
  });
});

test("staff move keeps their students and takes the new branch's waiting ones", async () => {
  const { student, counsellor } = await server.pair();
  const waiting = await server.student();
  await overseas("staff", "move", counsellor.email, "--branch", waiting.branch_id);
  expect((await counsellor.call(getProfile)).branch_id).toBe(waiting.branch_id);
  expect([await counsellorOf(student), await counsellorOf(waiting)]).toEqual([
    counsellor.id,
    counsellor.id,
  ]);
});

describe("students assign", () => {
  test("moves one student, whom the former counsellor loses at once", async () => {
    const [former, next] = await several(2, () => server.counsellor());
    const student = await server.student(former, { phone: "+919847012345" });
    const socket = await former.listen();
    const { out } = await overseas("students", "assign", "098470 12345", "--to", next.email);
    expect(out).toBe("Assigned 1 student to Meera Kulkarni.");

    const params = { id: student.id };
    expect((await former.attempt(getStudent, { params })).status).toBe(404);
    expect((await next.attempt(getStudent, { params })).status).toBe(200);
    await expect
      .poll(() => socket.events)
      .toContainEqual({ type: "student_removed", student_id: student.id });
    socket.close();
  });

  test("moves a whole caseload", async () => {
    const [former, next] = await several(2, () => server.counsellor());
    await several(3, () => server.student(former));
    await overseas("students", "assign", "--from", former.email, "--to", next.email);
    const listed = await overseas("students", "list", "--counsellor", next.email, "--json");
    expect(JSON.parse(listed.out)).toHaveLength(3);
  });

  test("moves nobody if one of those named is unknown or ambiguous", async () => {
    const { student, counsellor } = await server.pair();
    await server.student(counsellor);
    const next = await server.counsellor();
    const assign = async (...named) =>
      (await overseas("students", "assign", ...named, "--to", next.email)).err;
    expect(await assign(student.email, "nobody@example.com")).toContain("No student has");
    expect(await assign(student.email, "98765 43210")).toContain("Several students have");
    expect(await assign()).toContain("Name some students or give --from");
    expect(await counsellorOf(student)).toBe(counsellor.id);
  });
});

test("password-code resets a student's password", async () => {
  const student = await server.student();
  const printed = await overseas("password-code", student.email);
  expect((await useCode(student.email, printed)).body.profile.id).toBe(student.id);
});

test("a name cannot send codes to the administrator's terminal", async () => {
  const { branch_id } = await server.student(undefined, { full_name: "Asha\u001b[2J\nPatil" });
  expect((await overseas("students", "list", "--branch", branch_id)).out).toContain(
    "Asha [2J Patil",
  );
});
