import axios from "axios";
import type { Network } from "../../mobile/types/device";
import type { Files } from "../../mobile/types/media";

export type StoredFiles = Omit<Files, "formWith" | "download">;

/** Adds uploading and downloading, through memory, to a stand-in for the phone's folder. */
export function withTransfers(files: StoredFiles, network: Network): Files {
  return {
    ...files,

    async formWith(path, name, type) {
      const form = new FormData();
      form.append("file", new File([new Uint8Array(await files.read(path))], name, { type }));
      return form;
    },

    async download(url, path, { headers, signal, onProgress }) {
      // Like Android's, this download leaves a file behind when it breaks off.
      await files.write(path, new Uint8Array(1));
      const { data } = await axios.get<ArrayBuffer>(url, {
        adapter: network.httpAdapter,
        responseType: "arraybuffer",
        headers,
        signal,
        onDownloadProgress: ({ loaded, total = 0 }) => onProgress(loaded, total),
      });
      await files.write(path, new Uint8Array(data));
    },
  };
}
