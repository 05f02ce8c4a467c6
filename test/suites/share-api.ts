import type { ShareApi } from "@/services/interfaces";

import { newShare, shareItem, shareItems } from "../support/shares";

interface Subject {
  create(): ShareApi | Promise<ShareApi>;
  /** One whose server can't answer. */
  createFailing(): ShareApi | Promise<ShareApi>;
}

const UNUSED_SLUG = "0".repeat(24);

export function describeShareApi(name: string, { create, createFailing }: Subject) {
  describe(`ShareApi: ${name}`, () => {
    let api: ShareApi;
    beforeEach(async () => {
      api = await create();
    });

    test.each([
      ["a card with a note", newShare("card", [shareItem({ score: 87, note: "Quiet.\n静か。" })])],
      [
        "scores of 0, none and switched off",
        newShare("list", [shareItem({ score: 0 }), shareItem({ score: null }), shareItem()]),
      ],
      ["500 items in their order", newShare("list", shareItems(500))],
      [
        "NUL and lone surrogates",
        newShare("card", [shareItem({ title: "a\0\ud800", note: "\udc00" })]),
      ],
    ])("gives back %s, and no hash", async (_case, { request }) => {
      const { slug, url } = await api.create(request);
      expect(new URL(url).pathname).toBe(`/s/${slug}`);
      expect(await api.get(slug)).toEqual({
        state: "live",
        share: { slug, kind: request.kind, items: request.items, createdAt: expect.any(String) },
      });
    });

    test.each([
      ["501 items", newShare("list", shareItems(501))],
      ["no items", newShare("list", [])],
      ["a card of two", newShare("card", shareItems(2))],
      ["a note on a list", newShare("list", [shareItem({ note: "Private" })])],
    ])("refuses %s", async (_case, { request }) => {
      await expect(api.create(request)).rejects.toThrow("400");
    });

    test("makes one link for a double tap and a retry", async () => {
      const { request } = newShare();
      const [first, second] = await Promise.all([api.create(request), api.create(request)]);
      expect(second).toEqual(first);
      expect(await api.create(request)).toEqual(first);
    });

    test("refuses other items under a hash that is in use", async () => {
      const { request } = newShare();
      const { slug } = await api.create(request);
      await expect(api.create({ ...request, items: [shareItem({ score: 1 })] })).rejects.toThrow(
        "409",
      );
      await expect(api.create({ ...request, kind: "list" })).rejects.toThrow("409");
      expect(await api.get(slug)).toMatchObject({ share: { items: request.items } });
    });

    test("revokes for good, however often it is asked", async () => {
      const { request, secret } = newShare();
      const { slug } = await api.create(request);
      await api.revoke(slug, secret);
      await api.revoke(slug, secret);
      await expect(api.create(request)).rejects.toThrow("409");
      expect(await api.get(slug)).toEqual({ state: "revoked" });
    });

    test("takes neither another secret nor the hash for the secret", async () => {
      const { request } = newShare();
      const { slug } = await api.create(request);
      await expect(api.revoke(slug, newShare().secret)).rejects.toThrow("403");
      await expect(api.revoke(slug, request.revokeHash)).rejects.toThrow("403");
      expect(await api.get(slug)).toMatchObject({ state: "live" });
    });

    test.each([UNUSED_SLUG, "../version", "a\0b"])(
      "has nothing to show or revoke at %j",
      async (slug) => {
        await api.revoke(slug, newShare().secret);
        expect(await api.get(slug)).toEqual({ state: "unknown" });
      },
    );

    test("rejects every call when the server can't answer", async () => {
      const failing = await createFailing();
      const { request, secret } = newShare();
      await expect(failing.create(request)).rejects.toThrow();
      await expect(failing.get(UNUSED_SLUG)).rejects.toThrow();
      await expect(failing.revoke(UNUSED_SLUG, secret)).rejects.toThrow();
    });
  });
}
