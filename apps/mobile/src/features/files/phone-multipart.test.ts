import { uploadDocument } from "@overseas/domain/documents/endpoints";
import PhoneFormData from "react-native/Libraries/Network/FormData";

/** Records what would be handed to the native networking module, and answers 200. */
class RecordingRequest {
  static last;
  headers = {};
  upload = { addEventListener() {} };
  onloadend = null;
  status = 200;
  responseText = "{}";
  open() {}
  addEventListener() {}
  getAllResponseHeaders = () => "content-type: application/json";
  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }
  send(body) {
    RecordingRequest.last = { headers: this.headers, body };
    this.onloadend();
  }
}

test("on a phone, axios hands XHR the file by uri, name and type, as multipart", async () => {
  // Axios decides where it is running as it loads.
  Object.assign(globalThis, { XMLHttpRequest: RecordingRequest, FormData: PhoneFormData });
  Object.defineProperty(globalThis, "navigator", { value: { product: "ReactNative" } });
  const { Transport } = require("@overseas/client/transport");

  const file = { uri: "file:///outbox/item", name: "My passport.jpg", type: "image/jpeg" };
  const body = { category: "identity", type: "passport" };
  await new Transport({ serverUrl: "http://127.0.0.1" }).send(uploadDocument, { body, file });

  const { headers, body: form } = RecordingRequest.last;
  expect(form.getParts()).toMatchObject([
    { fieldName: "category", string: "identity" },
    { fieldName: "type", string: "passport" },
    { fieldName: "file", uri: file.uri, headers: { "content-type": "image/jpeg" } },
  ]);
  // Android fails the request under any other type, and adds the boundary itself.
  expect(headers["content-type"] ?? "multipart/form-data").toBe("multipart/form-data");
});
