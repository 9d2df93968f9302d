import { ApiError } from "@overseas/client/api-error";
import {
  fileFromMessage,
  getDocumentFile,
  listDocuments,
  uploadDocument,
} from "@overseas/domain/documents/endpoints";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { getPendingResultAsync } from "expo-image-picker";
import { fileOnDevice, JPEG, PDF } from "@/features/files/testing/device-files";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { STUDENT } from "@/session/testing/samples";
import { documentFile } from "./document-file";
import { documentOutbox, queueDocument } from "./document-outbox";
import { DocumentsScreen } from "./documents-screen";
import { FileAsDocumentSheet } from "./file-as-document-sheet";
import { StaffDocuments } from "./staff/staff-documents";
import { sampleDocument } from "./testing/sample-document";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const COUNSELLOR = { id: STUDENT.counsellor_id, role: "counsellor" };
const press = async (text) => fireEvent.press(await screen.findByText(text));

async function uploadPassport() {
  const assets = [{ uri: fileOnDevice(PDF, 4096), name: "My passport.pdf" }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets });
  await press("Files");
  await press("Upload");
}

describe("the Documents screen", () => {
  let stop;
  afterEach(async () => {
    stop();
    await documentOutbox.erase(STUDENT.id);
  });

  async function show(items, onUpload) {
    const answers = new Map([
      [listDocuments, () => ({ items: [...items], next: null })],
      [getDocumentFile, () => ({ bytes: new ArrayBuffer(8) })],
      [uploadDocument, onUpload],
    ]);
    const { account } = await renderSignedIn(<DocumentsScreen />, {
      answer: (endpoint, request) => answers.get(endpoint)?.(request),
    });
    await act(async () => void (stop = documentOutbox.start(account)));
  }

  test("a denied camera is explained, and Files still uploads by uri, name and type", async () => {
    const items = [];
    const onUpload = jest.fn(({ body }) => (items[0] = sampleDocument({ id: body.id })));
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

  test("a photo taken while Android ended the app is offered, once", async () => {
    const assets = [{ uri: fileOnDevice(JPEG, 4096) }];
    jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets });
    await show([]);
    await press("Passport");
    await press("The photo you just took");
    await screen.findByText("Photo.jpg");
    await press("Choose another");
    expect(screen.queryByText("The photo you just took")).toBeNull();
  });

  test("an upload that the server refuses stays, with the reason", async () => {
    await show([], () => {
      throw new ApiError(409, { code: "too_many", message: "You can keep at most 30 documents" });
    });
    await press("Passport");
    await uploadPassport();
    await screen.findByText("You can keep at most 30 documents");
    await press("Discard");
    await waitFor(() => expect(screen.queryByText("Not uploaded")).toBeNull());
  });

  test("with 30 documents it offers no further one, but still a new version", async () => {
    const items = Array.from({ length: 30 }, () => sampleDocument());
    Object.assign(items[0], { status: "rejected", reject_reason: "Too blurred" });
    await show(items);
    await press("English test report");
    await screen.findByText(/There are 30 documents/);
    await fireEvent.press(screen.getByLabelText("Close"));
    await press("Re-upload");
    await screen.findByText("Files");
  });

  test("a PDF opens in the phone's reader, from a copy that goes when the viewer closes", async () => {
    const preview = jest.spyOn(File.prototype, "preview").mockResolvedValue();
    await show([sampleDocument({ status: "verified" })]);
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

test("a counsellor's queued file shows only under the student that it is for", async () => {
  const { account } = await renderSignedIn(<StaffDocuments studentId={STUDENT.id} />, {
    profile: COUNSELLOR,
  });
  const payload = { type: "His", category: "visa", student_id: "another" };
  await act(() => queueDocument(account, { id: "his", payload }));
  await press("Passport");
  await uploadPassport();
  await screen.findByText("Queued");
  expect(documentOutbox.of(account).items[1].payload.student_id).toBe(STUDENT.id);
  expect(screen.queryByText("His")).toBeNull();
});

test("a message's file takes a rejected paper's place in two taps, and a second try keeps its id", async () => {
  const rejected = sampleDocument({ status: "rejected", reject_reason: "Too blurred" });
  const onFile = jest
    .fn(() => sampleDocument())
    .mockRejectedValueOnce(new ApiError(503, { code: "away", message: "Try again soon" }));
  const onClose = jest.fn();
  const file = documentFile(sampleDocument({ name: "Sharper.pdf" }));
  const answers = new Map([
    [listDocuments, () => ({ items: [rejected], next: null })],
    [fileFromMessage, onFile],
  ]);
  await renderSignedIn(
    <FileAsDocumentSheet studentId={STUDENT.id} messageId="sent" file={file} onClose={onClose} />,
    {
      profile: COUNSELLOR,
      answer: (endpoint, request) => answers.get(endpoint)?.(request),
    },
  );
  await press("Passport");
  await screen.findByLabelText(/Preview Sharper.pdf/);
  await press("Verify and file");
  expect(onClose).not.toHaveBeenCalled();
  await press("Verify and file");

  const [[first], [second]] = onFile.mock.calls;
  expect(first.body).toMatchObject({
    message_id: "sent",
    type: "passport",
    replaces_id: rejected.id,
  });
  expect(second).toEqual(first);
  expect(onClose).toHaveBeenCalled();
});
