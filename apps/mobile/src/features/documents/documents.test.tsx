import { ApiError } from "@overseas/client/api-error";
import { listApplications } from "@overseas/domain/applications/endpoints";
import { listDestinations } from "@overseas/domain/destinations/endpoints";
import {
  getDocumentFile,
  listDocuments,
  uploadDocument,
} from "@overseas/domain/documents/endpoints";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { fileOnDevice, PDF } from "@/features/files/testing/device-files";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { STUDENT } from "@/session/testing/samples";
import { buildChecklist } from "./checklist";
import { documentOutbox } from "./document-outbox";
import { DocumentsScreen } from "./documents-screen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const document = (values) => ({
  id: "first",
  student_id: STUDENT.id,
  application_id: null,
  category: "identity",
  type: "passport",
  name: "passport.pdf",
  mime: "application/pdf",
  size_bytes: 2048,
  preview: null,
  status: "pending",
  reject_reason: null,
  reviewed_at: null,
  replaces_id: null,
  uploaded_at: "2027-01-05T10:00:00.000Z",
  ...values,
});

describe("the checklist", () => {
  const paper = (key, only_if) => ({ key, label: key, category: "visa", detail: "So.", only_if });
  const guide = (destination, ...documents) => ({
    destination,
    name: destination,
    visa: { documents },
  });
  const application = (id, status = "submitted") => ({
    id,
    status,
    institute: { destination: id },
  });
  const sources = {
    documents: [],
    queued: [],
    guides: [
      guide("uk", paper("cas"), paper("medical", "Asked"), paper("financial_evidence")),
      guide("uae", paper("medical")),
      guide("usa", paper("i20")),
    ],
    applications: [application("uk"), application("uae"), application("usa", "withdrawn")],
  };
  const visaLines = (changes) =>
    buildChecklist({ ...sources, ...changes })
      .filter(({ category }) => category === "visa")
      .map(({ label, state }) => `${label} ${state}`);

  test("lists each visa paper of the open applications once, optional only if all say so", () => {
    expect(visaLines({})).toEqual(["Bank statement missing", "cas missing", "medical missing"]);
    expect(visaLines({ applicationId: "uk" })).toContain("medical optional");
  });

  test("matches a paper by its name, and keeps one that nothing asks for any more", () => {
    const documents = [
      document({ id: "a", category: "academic", type: "bank STATEMENT" }),
      document({ id: "b", category: "visa", type: "old_form", status: "verified" }),
    ];
    expect(visaLines({ documents, applications: [] })).toEqual([
      "Bank statement pending",
      "Old form verified",
    ]);
  });

  test("an application leaves out what was sent for another", () => {
    const documents = [document({ type: "medical", application_id: "uk" })];
    expect(visaLines({ documents, applicationId: "uk" })).toContain("medical pending");
    expect(visaLines({ documents, applicationId: "uae" })).toContain("medical missing");
  });

  test("a queued version stands in for the old until it fails, and is not shown twice", () => {
    const old = document({ type: "cas", status: "rejected" });
    const payload = { category: "visa", type: "cas", replaces_id: old.id };
    const cas = (documents, state) =>
      visaLines({ documents, queued: [{ id: "new", state, payload }] }).filter((line) =>
        line.startsWith("cas"),
      );
    expect(cas([old], "queued")).toEqual(["cas queued"]);
    expect(cas([old], "failed")).toEqual(["cas rejected", "cas failed"]);
    expect(cas([document({ id: "new", ...payload }), old], "sending")).toEqual(["cas pending"]);
  });
});

describe("the Documents screen", () => {
  let stop;
  afterEach(async () => {
    stop();
    await documentOutbox.erase(STUDENT.id);
  });

  async function show(items, onUpload) {
    const answers = new Map([
      [listDocuments, () => ({ items: [...items] })],
      [listApplications, () => ({ items: [] })],
      [listDestinations, () => ({ items: [] })],
      [getDocumentFile, () => ({ bytes: new ArrayBuffer(8) })],
      [uploadDocument, onUpload],
    ]);
    const { account } = await renderSignedIn(<DocumentsScreen />, {
      answer: (endpoint, request) => answers.get(endpoint)(request),
    });
    await act(async () => void (stop = documentOutbox.start(account)));
  }
  const press = async (text) => fireEvent.press(await screen.findByText(text));

  async function uploadPassport() {
    const assets = [{ uri: fileOnDevice(PDF, 4096), name: "My passport.pdf" }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets });
    await press("Files");
    await press("Upload");
  }

  test("a denied camera is explained, and Files still uploads by uri, name and type", async () => {
    const items = [];
    const onUpload = jest.fn(({ body }) => (items[0] = document(body)));
    await show(items, onUpload);
    await press("Passport");
    await press("Camera");
    await screen.findByText(/Camera access is off/);
    await uploadPassport();

    await screen.findByText("Pending");
    expect(onUpload.mock.calls).toMatchObject([
      [
        {
          body: { category: "identity", type: "passport" },
          file: {
            uri: expect.stringContaining("/outbox/"),
            name: "My passport.pdf",
            type: "application/pdf",
          },
        },
      ],
    ]);
  });

  test("an upload that the server refuses stays, with the reason", async () => {
    await show([], () => {
      throw new ApiError(409, { code: "too_many", message: "You can keep at most 30 documents" });
    });
    await press("Passport");
    await uploadPassport();
    await screen.findByText("You can keep at most 30 documents");
    await press("Discard");
    expect(screen.queryByText("Not uploaded")).toBeNull();
  });

  test("with 30 documents it offers no further one, but still a new version", async () => {
    const items = Array.from({ length: 30 }, (_, index) => document({ id: String(index) }));
    Object.assign(items[0], { status: "rejected", reject_reason: "Too blurred" });
    await show(items);
    await press("English test report");
    await screen.findByText(/You have 30 documents/);
    await fireEvent.press(screen.getByLabelText("Close"));
    await press("Re-upload");
    await screen.findByText("Files");
  });

  test("a PDF opens in the phone's reader, from a copy that goes when the viewer closes", async () => {
    const preview = jest.spyOn(File.prototype, "preview").mockResolvedValue();
    await show([document({ status: "verified" })]);
    await press("Passport");
    expect(screen.queryByText("Delete")).toBeNull();
    await press("passport.pdf");
    await press("Open PDF");

    const [copy] = preview.mock.contexts;
    expect([copy.name, copy.exists]).toEqual(["passport.pdf", true]);
    await fireEvent.press(screen.getByLabelText("Close preview"));
    expect(copy.exists).toBe(false);
  });
});
