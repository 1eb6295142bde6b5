// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Succeed if PostgreSQL answers.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Code
         * @description Mail a one-time code. The response is the same whether or not the account exists.
         */
        post: operations["request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign In
         * @description Exchange a code for a session. The first sign-in creates the account.
         */
        post: operations["sign_in"];
        /**
         * Sign Out
         * @description End this session and close its sockets.
         */
        delete: operations["sign_out"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Account
         * @description Return the plan, the usage and the quota.
         */
        get: operations["get_account"];
        put?: never;
        post?: never;
        /**
         * Delete Account
         * @description Delete the account and its cloud data. Every session ends at once.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Push Changes
         * @description Merge a batch of changed records. Each record gets a result of its own.
         */
        post: operations["push_changes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Pull Changes
         * @description Return one page of the changes after the cursor `since`.
         */
        get: operations["pull_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload File
         * @description Store the file of an attachment that was already pushed. A repeat changes nothing.
         */
        post: operations["upload_file"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download File
         * @description Return an attachment's file, or a JPEG's thumbnail of at most 512 pixels a side.
         */
        get: operations["download_file"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Purchase
         * @description Credit a purchase or a restore. The app finishes the store's transaction after a 200.
         *
         *     The plan stays Free if the subscription has expired or was refunded.
         */
        post: operations["verify_purchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/notifications/app-store": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Receive App Store Notification
         * @description Receive an App Store Server Notification, version 2.
         */
        post: operations["receive_app_store_notification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/notifications/google-play": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Receive Google Play Notification
         * @description Receive a real-time developer notification from a Pub/Sub push subscription.
         */
        post: operations["receive_google_play_notification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Geocode Position
         * @description Name the nearest town, from GeoNames (CC BY 4.0). The position is not stored or logged.
         */
        get: operations["geocode_position"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountResponse */
        AccountResponse: {
            /** Userid */
            userId: string;
            /** Email */
            email: string;
            /**
             * Plan
             * @enum {string}
             */
            plan: "free" | "plus";
            /**
             * Planexpiresat
             * @description When Plus ends unless it renews.
             */
            planExpiresAt: string | null;
            /**
             * Planrenewsat
             * @description Null on Free and once cancelled.
             */
            planRenewsAt: string | null;
            /** Thinglimit */
            thingLimit: number | null;
            /** Storageusedbytes */
            storageUsedBytes: number;
            /** Photobytes */
            photoBytes: number;
            /** Filebytes */
            fileBytes: number;
            /** Storagequotabytes */
            storageQuotaBytes: number;
        };
        /** AppStoreNotification */
        AppStoreNotification: {
            /** Signedpayload */
            signedPayload: string;
        };
        /** Attachment */
        Attachment: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /** Thingid */
            thingId: string;
            /** Maintenanceid */
            maintenanceId: string | null;
            /**
             * Type
             * @enum {string}
             */
            type: "photo" | "file";
            /**
             * Mime
             * @enum {string}
             */
            mime: "image/jpeg" | "application/pdf";
            /** Bytes */
            bytes: number;
            /** Filename */
            fileName: string;
            /** Sortindex */
            sortIndex: number;
            /** Version */
            version: number;
            /**
             * Priorwrites
             * @description The saves that this one knowingly replaced: the first eight characters of each writeId, separated by spaces.
             */
            priorWrites?: string | null;
            /**
             * Remotekey
             * @description Null until the server has the file.
             */
            remoteKey: string | null;
        };
        /** AttachmentFields */
        AttachmentFields: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /** Thingid */
            thingId: string;
            /** Maintenanceid */
            maintenanceId: string | null;
            /**
             * Type
             * @enum {string}
             */
            type: "photo" | "file";
            /**
             * Mime
             * @enum {string}
             */
            mime: "image/jpeg" | "application/pdf";
            /** Bytes */
            bytes: number;
            /** Filename */
            fileName: string;
            /** Sortindex */
            sortIndex: number;
        };
        /** CodeRequest */
        CodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /**
         * Conflict
         * @description An edit that lost to a concurrent edit from another device.
         */
        Conflict: {
            /** Version */
            version: number;
            /** Id */
            id: string;
            /**
             * Collection
             * @enum {string}
             */
            collection: "things" | "entries" | "attachments" | "tagLinks";
            /** Recordid */
            recordId: string;
            /** Thingid */
            thingId: string;
            /** Createdat */
            createdAt: string;
            /** Record */
            record: components["schemas"]["ThingFields"] | components["schemas"]["EntryFields"] | components["schemas"]["AttachmentFields"] | components["schemas"]["TagLinkFields"];
        };
        /** Detail */
        Detail: {
            /** Label */
            label: string;
            /** Value */
            value: string;
        };
        /** Entry */
        Entry: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /** Thingid */
            thingId: string;
            /** Date */
            date: string;
            /** Title */
            title: string;
            /** Notes */
            notes: string | null;
            /** Cost */
            cost: string | null;
            /** Currency */
            currency: string;
            /** Nextdue */
            nextDue: string | null;
            repeatInterval: components["schemas"]["RepeatInterval"] | null;
            /** Version */
            version: number;
            /**
             * Priorwrites
             * @description The saves that this one knowingly replaced: the first eight characters of each writeId, separated by spaces.
             */
            priorWrites?: string | null;
        };
        /** EntryFields */
        EntryFields: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /** Thingid */
            thingId: string;
            /** Date */
            date: string;
            /** Title */
            title: string;
            /** Notes */
            notes: string | null;
            /** Cost */
            cost: string | null;
            /** Currency */
            currency: string;
            /** Nextdue */
            nextDue: string | null;
            repeatInterval: components["schemas"]["RepeatInterval"] | null;
        };
        /**
         * ErrorCode
         * @enum {string}
         */
        ErrorCode: "bad_request" | "invalid_code" | "invalid_cursor" | "purchase_invalid" | "unauthorized" | "forbidden_origin" | "not_found" | "method_not_allowed" | "epoch_changed" | "purchase_pending" | "purchase_owned_by_other_account" | "too_large" | "over_quota" | "unsupported_media" | "invalid_request" | "rate_limited" | "internal_error" | "mail_failed" | "store_unavailable" | "store_not_configured" | "unavailable";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
        };
        /** GeoPoint */
        GeoPoint: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Accuracym */
            accuracyM: number;
            /** Address */
            address: string | null;
            /** Capturedat */
            capturedAt: string;
        };
        /** GeocodeResponse */
        GeocodeResponse: {
            /**
             * Address
             * @description The nearest town, its region and its country. Null over 100 km from any town.
             */
            address: string | null;
        };
        /** GooglePlayNotification */
        GooglePlayNotification: {
            message: components["schemas"]["PubSubMessage"];
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** PubSubMessage */
        PubSubMessage: {
            /**
             * Data
             * @description A real-time developer notification, in Base64.
             */
            data: string;
        };
        /** PullResponse */
        PullResponse: {
            /** Cursor */
            cursor: string;
            /**
             * Hasmore
             * @description Whether a pull from `cursor` has changes to return.
             */
            hasMore: boolean;
            /** Servertime */
            serverTime: string;
            account: components["schemas"]["AccountResponse"];
            /** Things */
            things: components["schemas"]["Thing"][];
            /** Entries */
            entries: components["schemas"]["Entry"][];
            /** Attachments */
            attachments: components["schemas"]["Attachment"][];
            /** Taglinks */
            tagLinks: components["schemas"]["TagLink"][];
            /** Tombstones */
            tombstones: components["schemas"]["Tombstone"][];
            /** Conflicts */
            conflicts: components["schemas"]["Conflict"][];
            /** Dismissedconflictids */
            dismissedConflictIds: string[];
        };
        /** PurchaseRequest */
        PurchaseRequest: {
            store: components["schemas"]["Store"];
            /**
             * Productid
             * @description What the app bought. The store's answer prevails.
             * @enum {string}
             */
            productId: "holdall.plus.monthly" | "holdall.plus.annual";
            /**
             * Proof
             * @description The signed transaction (App Store) or the purchase token (Google Play).
             */
            proof: string;
        };
        /** PushRequest */
        PushRequest: {
            /** Deviceid */
            deviceId: string;
            /** Since */
            since: string | null;
            /** Things */
            things?: components["schemas"]["PushedThing"][];
            /** Entries */
            entries?: components["schemas"]["PushedEntry"][];
            /** Attachments */
            attachments?: components["schemas"]["PushedAttachment"][];
            /** Taglinks */
            tagLinks?: components["schemas"]["PushedTagLink"][];
            /** Tombstones */
            tombstones?: components["schemas"]["PushedTombstone"][];
            /**
             * Losingedits
             * @description The `record` of each conflict that the server lost.
             */
            losingEdits?: (components["schemas"]["ThingFields"] | components["schemas"]["EntryFields"])[];
            /** Dismissedconflictids */
            dismissedConflictIds?: string[];
        };
        /** PushResponse */
        PushResponse: {
            /** Cursor */
            cursor: string;
            /**
             * Hasmore
             * @description Whether a pull from `cursor` has changes to return.
             */
            hasMore: boolean;
            /** Servertime */
            serverTime: string;
            account: components["schemas"]["AccountResponse"];
            /** Results */
            results: components["schemas"]["PushResult"][];
            /**
             * Conflicts
             * @description The open conflicts that the pushed records caused.
             */
            conflicts?: components["schemas"]["Conflict"][];
        };
        /** PushResult */
        PushResult: {
            /** Id */
            id: string;
            /**
             * Status
             * @enum {string}
             */
            status: "accepted" | "superseded" | "thingLimit" | "parentUnknown" | "clockAhead" | "invalid";
            /**
             * Version
             * @description Set when accepted or superseded.
             */
            version?: number | null;
            /**
             * Record
             * @description The stored record, if it differs from the one sent.
             */
            record?: components["schemas"]["Thing"] | components["schemas"]["Entry"] | components["schemas"]["Attachment"] | components["schemas"]["TagLink"] | null;
            /** @description The stored tombstone, if it differs from what was sent. */
            tombstone?: components["schemas"]["Tombstone"] | null;
            /**
             * Message
             * @description Why the record is invalid.
             */
            message?: string | null;
        };
        /** PushedAttachment */
        PushedAttachment: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /** Thingid */
            thingId: string;
            /** Maintenanceid */
            maintenanceId: string | null;
            /**
             * Type
             * @enum {string}
             */
            type: "photo" | "file";
            /**
             * Mime
             * @enum {string}
             */
            mime: "image/jpeg" | "application/pdf";
            /** Bytes */
            bytes: number;
            /** Filename */
            fileName: string;
            /** Sortindex */
            sortIndex: number;
            /**
             * Priorwrites
             * @description The saves that this one knowingly replaced: the first eight characters of each writeId, separated by spaces.
             * @default null
             */
            priorWrites?: string | null;
            /**
             * Basewriteid
             * @description The writeId of the server record that the edit started from. It equals the record's own writeId when an acknowledged record is sent again.
             */
            baseWriteId: string | null;
        };
        /** PushedEntry */
        PushedEntry: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /** Thingid */
            thingId: string;
            /** Date */
            date: string;
            /** Title */
            title: string;
            /** Notes */
            notes: string | null;
            /** Cost */
            cost: string | null;
            /** Currency */
            currency: string;
            /** Nextdue */
            nextDue: string | null;
            repeatInterval: components["schemas"]["RepeatInterval"] | null;
            /**
             * Priorwrites
             * @description The saves that this one knowingly replaced: the first eight characters of each writeId, separated by spaces.
             * @default null
             */
            priorWrites?: string | null;
            /**
             * Basewriteid
             * @description The writeId of the server record that the edit started from. It equals the record's own writeId when an acknowledged record is sent again.
             */
            baseWriteId: string | null;
        };
        /** PushedTagLink */
        PushedTagLink: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /** Taguid */
            tagUid: string;
            /** Thingid */
            thingId: string;
            /** Linkedat */
            linkedAt: string;
            /**
             * Priorwrites
             * @description The saves that this one knowingly replaced: the first eight characters of each writeId, separated by spaces.
             * @default null
             */
            priorWrites?: string | null;
            /**
             * Basewriteid
             * @description The writeId of the server record that the edit started from. It equals the record's own writeId when an acknowledged record is sent again.
             */
            baseWriteId: string | null;
        };
        /** PushedThing */
        PushedThing: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "item" | "container" | "space";
            /** Name */
            name: string;
            /** Description */
            description: string | null;
            /** Notes */
            notes: string | null;
            /** Parentid */
            parentId: string | null;
            /** Details */
            details: components["schemas"]["Detail"][];
            /** Purchasedate */
            purchaseDate: string | null;
            /** Warrantyenddate */
            warrantyEndDate: string | null;
            /** Value */
            value: string | null;
            /** Currency */
            currency: string;
            /** Quantity */
            quantity: number;
            /** Serial */
            serial: string | null;
            /** Placename */
            placeName: string | null;
            /** Icon */
            icon: string | null;
            /** Color */
            color: ("green" | "teal" | "blue" | "purple" | "orange" | "yellow" | "gray") | null;
            /** Coverphotoid */
            coverPhotoId: string | null;
            geoPoint: components["schemas"]["GeoPoint"] | null;
            /**
             * Priorwrites
             * @description The saves that this one knowingly replaced: the first eight characters of each writeId, separated by spaces.
             * @default null
             */
            priorWrites?: string | null;
            /**
             * Basewriteid
             * @description The writeId of the server record that the edit started from. It equals the record's own writeId when an acknowledged record is sent again.
             */
            baseWriteId: string | null;
        };
        /** PushedTombstone */
        PushedTombstone: {
            /**
             * Collection
             * @enum {string}
             */
            collection: "things" | "entries" | "attachments" | "tagLinks";
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string;
            /** Purgedat */
            purgedAt: string;
            /** Writeid */
            writeId: string;
            /**
             * Priorwrites
             * @description The saves that this one knowingly replaced: the first eight characters of each writeId, separated by spaces.
             * @default null
             */
            priorWrites?: string | null;
            /**
             * Basewriteid
             * @description The writeId of the server record that the edit started from. It equals the record's own writeId when an acknowledged record is sent again.
             */
            baseWriteId: string | null;
        };
        /** RepeatInterval */
        RepeatInterval: {
            /** Count */
            count: number;
            /**
             * Unit
             * @enum {string}
             */
            unit: "day" | "week" | "month" | "year";
        };
        /** SignInRequest */
        SignInRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
            /**
             * Transport
             * @enum {string}
             */
            transport: "bearer" | "cookie";
        };
        /** SignInResponse */
        SignInResponse: {
            /**
             * Token
             * @description Null when the transport is the cookie.
             */
            token: string | null;
            account: components["schemas"]["AccountResponse"];
        };
        /**
         * SocketEvent
         * @description A message that the server sends on /sync/live. The client pulls after either type.
         */
        SocketEvent: {
            /**
             * Type
             * @enum {string}
             */
            type: "ready" | "changed";
        };
        /**
         * SocketHello
         * @description The first and only message that a client sends on /sync/live.
         */
        SocketHello: {
            /** Deviceid */
            deviceId: string;
            /**
             * Token
             * @description Null to use the session cookie.
             */
            token: string | null;
        };
        /**
         * Store
         * @enum {string}
         */
        Store: "appStore" | "googlePlay";
        /** TagLink */
        TagLink: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /** Taguid */
            tagUid: string;
            /** Thingid */
            thingId: string;
            /** Linkedat */
            linkedAt: string;
            /** Version */
            version: number;
            /**
             * Priorwrites
             * @description The saves that this one knowingly replaced: the first eight characters of each writeId, separated by spaces.
             */
            priorWrites?: string | null;
        };
        /** TagLinkFields */
        TagLinkFields: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /** Taguid */
            tagUid: string;
            /** Thingid */
            thingId: string;
            /** Linkedat */
            linkedAt: string;
        };
        /** Thing */
        Thing: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "item" | "container" | "space";
            /** Name */
            name: string;
            /** Description */
            description: string | null;
            /** Notes */
            notes: string | null;
            /** Parentid */
            parentId: string | null;
            /** Details */
            details: components["schemas"]["Detail"][];
            /** Purchasedate */
            purchaseDate: string | null;
            /** Warrantyenddate */
            warrantyEndDate: string | null;
            /** Value */
            value: string | null;
            /** Currency */
            currency: string;
            /** Quantity */
            quantity: number;
            /** Serial */
            serial: string | null;
            /** Placename */
            placeName: string | null;
            /** Icon */
            icon: string | null;
            /** Color */
            color: ("green" | "teal" | "blue" | "purple" | "orange" | "yellow" | "gray") | null;
            /** Coverphotoid */
            coverPhotoId: string | null;
            geoPoint: components["schemas"]["GeoPoint"] | null;
            /** Version */
            version: number;
            /**
             * Priorwrites
             * @description The saves that this one knowingly replaced: the first eight characters of each writeId, separated by spaces.
             */
            priorWrites?: string | null;
        };
        /** ThingFields */
        ThingFields: {
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Writeid */
            writeId: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "item" | "container" | "space";
            /** Name */
            name: string;
            /** Description */
            description: string | null;
            /** Notes */
            notes: string | null;
            /** Parentid */
            parentId: string | null;
            /** Details */
            details: components["schemas"]["Detail"][];
            /** Purchasedate */
            purchaseDate: string | null;
            /** Warrantyenddate */
            warrantyEndDate: string | null;
            /** Value */
            value: string | null;
            /** Currency */
            currency: string;
            /** Quantity */
            quantity: number;
            /** Serial */
            serial: string | null;
            /** Placename */
            placeName: string | null;
            /** Icon */
            icon: string | null;
            /** Color */
            color: ("green" | "teal" | "blue" | "purple" | "orange" | "yellow" | "gray") | null;
            /** Coverphotoid */
            coverPhotoId: string | null;
            geoPoint: components["schemas"]["GeoPoint"] | null;
        };
        /** Tombstone */
        Tombstone: {
            /**
             * Collection
             * @enum {string}
             */
            collection: "things" | "entries" | "attachments" | "tagLinks";
            /** Id */
            id: string;
            /** Createdat */
            createdAt: string;
            /** Updatedat */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string;
            /** Purgedat */
            purgedAt: string;
            /** Writeid */
            writeId: string;
            /** Version */
            version: number;
            /**
             * Priorwrites
             * @description The saves that this one knowingly replaced: the first eight characters of each writeId, separated by spaces.
             */
            priorWrites?: string | null;
        };
        /** UploadForm */
        UploadForm: {
            /** Attachmentid */
            attachmentId: string;
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** UploadResponse */
        UploadResponse: {
            /** Remotekey */
            remoteKey: string;
            account: components["schemas"]["AccountResponse"];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description bad_request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description bad_request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description mail_failed */
            502: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description invalid_code */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description forbidden_origin */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description bad_request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description forbidden_origin */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountResponse"];
                };
            };
            /** @description bad_request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description forbidden_origin */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description bad_request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description forbidden_origin */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    push_changes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description invalid_cursor */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description forbidden_origin */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description epoch_changed */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description too_large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pull_changes: {
        parameters: {
            query?: {
                since?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description invalid_cursor */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description forbidden_origin */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description epoch_changed */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_file: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["UploadForm"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadResponse"];
                };
            };
            /** @description bad_request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description forbidden_origin */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description not_found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description too_large, over_quota */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unsupported_media */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_file: {
        parameters: {
            query?: {
                variant?: "original" | "thumbnail";
            };
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                    "application/pdf": unknown;
                };
            };
            /** @description bad_request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description forbidden_origin */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description not_found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_purchase: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchaseRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountResponse"];
                };
            };
            /** @description purchase_invalid */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description forbidden_origin */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description store_not_configured, purchase_pending, purchase_owned_by_other_account */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description store_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receive_app_store_notification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppStoreNotification"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description purchase_invalid */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description store_not_configured */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description store_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receive_google_play_notification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GooglePlayNotification"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description purchase_invalid */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description store_not_configured */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description store_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    geocode_position: {
        parameters: {
            query: {
                lat: number;
                lng: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GeocodeResponse"];
                };
            };
            /** @description bad_request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
