-- A database as release 1.0.0 writes it. It never changes: later servers must open it.

CREATE TABLE "schemaVersions" ("version" integer primary key);
insert into "schemaVersions" values (1);

CREATE TABLE "users" ("id" text not null primary key, "email" text not null unique, "displayName" text not null, "createdAt" text not null);
insert into "users" values ('896f9f67-1826-4b2f-bf26-842e04b8a53c', 'cook@example.com', 'Cook', '2027-01-01T12:00:00.000Z');
insert into "users" values ('27bdc32f-1434-4e42-b3b3-8e363f296422', 'shopper@example.com', 'Shopper', '2027-01-01T12:00:00.000Z');

CREATE TABLE "sessions" ("id" text not null primary key, "tokenHash" text not null unique, "userId" text not null references "users" ("id") on delete cascade, "deviceName" text not null, "createdAt" bigint not null, "lastUsedAt" bigint not null);
insert into "sessions" values ('a7120125-ebc9-40ed-a571-138bc0dd01fe', '5794afef724ba36a3fa366fac31462c1d0b3323aad08dffd96371a0080fcf150', '896f9f67-1826-4b2f-bf26-842e04b8a53c', 'Phone', 1798804800000, 1798804800000);
insert into "sessions" values ('fc8d8f97-5f51-4edf-bbce-db9e1793c403', '1b983b65bfc37d8b587b2fedc728aa08c2dc18b99c013d560dfe53e2f0ae918d', '27bdc32f-1434-4e42-b3b3-8e363f296422', 'Phone', 1798804800000, 1798804800000);
CREATE INDEX "sessionsByUser" on "sessions" ("userId");

CREATE TABLE "codeLedgers" ("addressKey" text not null primary key, "codes" text not null, "expiresAt" bigint not null);
insert into "codeLedgers" values ('rP4T4L5wdoHVzSGKPL5N0nv1tFjwhJxLYduIqbSnDB0', '[{"series":"hxeTF2W330QmL8XS8gG6UZp2npd3TYXosSPD3JeEEqI","hash":"cZf2tvJz1Id25C_gjhaG_oQ2esUR-0T7BiTYOquzUTQ","sentAt":1798804800000,"wrongGuesses":0,"spent":true},{"series":"ZHbtbwGYUbPD-AhQtxQbbGKCw8qyqPkAgGuagShih70","hash":"IfWv5EoNfaHGX4ioCNC7V5-6y2i_Sd3bXyzf2h9aALI","sentAt":1798804800000,"wrongGuesses":0,"spent":true}]', 1798891200000);
insert into "codeLedgers" values ('ZbEiXZRSXe7P-hLmTxdePWuXZB6gFBzbrMUb9jYzpJ0', '[{"series":"hxeTF2W330QmL8XS8gG6UZp2npd3TYXosSPD3JeEEqI","hash":"oDf9qc2jYzLS-94DdKqDGfKYz6NHVHKsS-XWX666s7M","sentAt":1798804800000,"wrongGuesses":0,"spent":true}]', 1798891200000);

CREATE TABLE "addressApprovals" ("sessionId" text not null primary key references "sessions" ("id") on delete cascade, "addressKey" text not null, "expiresAt" bigint not null);
insert into "addressApprovals" values ('a7120125-ebc9-40ed-a571-138bc0dd01fe', 'glKC88OVeX5aoaBjeU0ohRTjBbkJ2hwVlCbgWz9FVHU', 1798806600000);

CREATE TABLE "rateLimits" ("bucket" text not null primary key, "spentAt" text not null, "expiresAt" bigint not null);
insert into "rateLimits" values ('code-requests:client:127.0.0.1', '[1798804800000,1798804800000]', 1798805400000);
insert into "rateLimits" values ('guesses:client:127.0.0.1', '[]', 1798804800000);
insert into "rateLimits" values ('daily-guesses:anyone:rP4T4L5wdoHVzSGKPL5N0nv1tFjwhJxLYduIqbSnDB0', '[]', 1798804800000);
insert into "rateLimits" values ('hourly-guesses:anyone:rP4T4L5wdoHVzSGKPL5N0nv1tFjwhJxLYduIqbSnDB0', '[]', 1798804800000);
insert into "rateLimits" values ('daily-guesses:anyone:ZbEiXZRSXe7P-hLmTxdePWuXZB6gFBzbrMUb9jYzpJ0', '[]', 1798804800000);
insert into "rateLimits" values ('hourly-guesses:anyone:ZbEiXZRSXe7P-hLmTxdePWuXZB6gFBzbrMUb9jYzpJ0', '[]', 1798804800000);
insert into "rateLimits" values ('unknown-codes:user:27bdc32f-1434-4e42-b3b3-8e363f296422', '[]', 1798804800000);
insert into "rateLimits" values ('unknown-codes:client:127.0.0.1', '[]', 1798804800000);
insert into "rateLimits" values ('code-requests:user:896f9f67-1826-4b2f-bf26-842e04b8a53c', '[1798804800000]', 1798805400000);
insert into "rateLimits" values ('guesses:user:896f9f67-1826-4b2f-bf26-842e04b8a53c', '[]', 1798804800000);
insert into "rateLimits" values ('daily-guesses:owner:rP4T4L5wdoHVzSGKPL5N0nv1tFjwhJxLYduIqbSnDB0', '[]', 1798804800000);
insert into "rateLimits" values ('hourly-guesses:owner:rP4T4L5wdoHVzSGKPL5N0nv1tFjwhJxLYduIqbSnDB0', '[]', 1798804800000);

CREATE TABLE "households" ("id" text not null primary key, "name" text not null, "creatorId" text not null, "inviteCode" text not null unique, "createdAt" text not null, "revision" bigint not null, "itemsRevision" bigint not null, "frequenciesRevision" bigint not null, "savedListsRevision" bigint not null, "recipesRevision" bigint not null);
insert into "households" values ('4257c1cc-b11c-4b07-a7ff-dd8499729c79', 'Home', '896f9f67-1826-4b2f-bf26-842e04b8a53c', 'ZXWAD65X', '2027-01-01T12:00:00.000Z', 7, 6, 5, 7, 4);

CREATE TABLE "memberships" ("householdId" text not null references "households" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, "joinedAt" text not null, "joinedAtRevision" bigint not null, constraint "membershipsKey" primary key ("householdId", "userId"));
insert into "memberships" values ('4257c1cc-b11c-4b07-a7ff-dd8499729c79', '896f9f67-1826-4b2f-bf26-842e04b8a53c', '2027-01-01T12:00:00.000Z', 1);
insert into "memberships" values ('4257c1cc-b11c-4b07-a7ff-dd8499729c79', '27bdc32f-1434-4e42-b3b3-8e363f296422', '2027-01-01T12:00:00.000Z', 2);
CREATE INDEX "membershipsByUser" on "memberships" ("userId");

CREATE TABLE "writes" ("userId" text not null references "users" ("id") on delete cascade, "writer" text not null, "sequence" integer not null, "householdId" text not null, "target" text not null, "reply" text, "madeAt" bigint not null, constraint "writesKey" primary key ("userId", "writer", "sequence"));
insert into "writes" values ('896f9f67-1826-4b2f-bf26-842e04b8a53c', 'phone', 1, '4257c1cc-b11c-4b07-a7ff-dd8499729c79', 'POST /api/households/:householdId/items', '{"revision":5,"items":[{"id":"458ea68a-5281-4502-a136-2cd9bbf148d2","householdId":"4257c1cc-b11c-4b07-a7ff-dd8499729c79","name":"Flour","nameKey":"flour","quantity":400,"unit":"g","sourceRecipeId":"cake","sourceRecipeTitle":"Chocolate Cake","status":"toBuy","position":1024,"addedBy":"896f9f67-1826-4b2f-bf26-842e04b8a53c","boughtBy":null,"boughtAt":null,"updatedAt":"2027-01-01T12:00:00.000Z","parts":[{"id":"458ea68a-5281-4502-a136-2cd9bbf148d2","quantity":200},{"id":"46434cae-6ca5-42a1-a1d9-e2ca6f931cff","quantity":200}]},{"id":"cream","householdId":"4257c1cc-b11c-4b07-a7ff-dd8499729c79","name":"Crème fraîche 🥛","nameKey":"crème fraîche 🥛","quantity":null,"unit":null,"sourceRecipeId":null,"sourceRecipeTitle":null,"status":"toBuy","position":2048,"addedBy":"896f9f67-1826-4b2f-bf26-842e04b8a53c","boughtBy":null,"boughtAt":null,"updatedAt":"2027-01-01T12:00:00.000Z","parts":[]}],"merged":[{"id":"46434cae-6ca5-42a1-a1d9-e2ca6f931cff","into":"458ea68a-5281-4502-a136-2cd9bbf148d2"}]}', 1798804800000);

CREATE TABLE "items" ("householdId" text not null references "households" ("id") on delete cascade, "id" text not null, "name" text not null, "nameKey" text not null, "quantity" double precision, "unit" text, "sourceRecipeId" text, "sourceRecipeTitle" text, "status" text not null, "position" double precision not null, "addedBy" text not null, "boughtBy" text, "boughtAt" text, "updatedAt" text not null, "parts" text, constraint "itemsKey" primary key ("householdId", "id"));
insert into "items" values ('4257c1cc-b11c-4b07-a7ff-dd8499729c79', '458ea68a-5281-4502-a136-2cd9bbf148d2', 'Flour', 'flour', 400, 'g', 'cake', 'Chocolate Cake', 'toBuy', 1024, '896f9f67-1826-4b2f-bf26-842e04b8a53c', null, null, '2027-01-01T12:00:00.000Z', '[{"id":"458ea68a-5281-4502-a136-2cd9bbf148d2","quantity":200},{"id":"46434cae-6ca5-42a1-a1d9-e2ca6f931cff","quantity":200}]');
insert into "items" values ('4257c1cc-b11c-4b07-a7ff-dd8499729c79', 'cream', 'Crème fraîche 🥛', 'crème fraîche 🥛', null, null, null, null, 'bought', 2048, '896f9f67-1826-4b2f-bf26-842e04b8a53c', '27bdc32f-1434-4e42-b3b3-8e363f296422', '2027-01-01T12:00:00.000Z', '2027-01-01T12:00:00.000Z', null);
CREATE INDEX "itemsByPosition" on "items" ("householdId", "position");

CREATE TABLE "itemFrequencies" ("householdId" text not null references "households" ("id") on delete cascade, "nameKey" text not null, "displayName" text not null, "count" integer not null, "lastAddedAt" text not null, constraint "itemFrequenciesKey" primary key ("householdId", "nameKey"));
insert into "itemFrequencies" values ('4257c1cc-b11c-4b07-a7ff-dd8499729c79', 'flour', 'Flour', 2, '2027-01-01T12:00:00.000Z');
insert into "itemFrequencies" values ('4257c1cc-b11c-4b07-a7ff-dd8499729c79', 'crème fraîche 🥛', 'Crème fraîche 🥛', 1, '2027-01-01T12:00:00.000Z');

CREATE TABLE "savedLists" ("householdId" text not null references "households" ("id") on delete cascade, "id" text not null, "name" text not null, "items" text not null, "updatedAt" text not null, constraint "savedListsKey" primary key ("householdId", "id"));
insert into "savedLists" values ('4257c1cc-b11c-4b07-a7ff-dd8499729c79', 'weekly', 'Weekly', '[{"id":"fff9ce20-2428-4074-8982-ad849a035337","name":"Eggs","quantity":6,"unit":null}]', '2027-01-01T12:00:00.000Z');

CREATE TABLE "recipes" ("id" text not null primary key, "householdId" text not null references "households" ("id") on delete cascade, "externalId" text, "json" text not null);
insert into "recipes" values ('cake', '4257c1cc-b11c-4b07-a7ff-dd8499729c79', null, '{"id":"cake","householdId":"4257c1cc-b11c-4b07-a7ff-dd8499729c79","title":"Chocolate Cake","servings":4,"ingredients":[{"id":"d3b19de5-8eb4-4d78-8b5e-83a0d1a201f1","name":"Flour","quantity":200,"unit":"g"},{"id":"19826746-e33e-4646-8a47-0fab1f78ce90","name":"Cocoa","quantity":0.3333333333333333,"unit":"cup"},{"id":"b0ac03a4-5aa5-4ef4-a908-204faef33778","name":"Salt","quantity":null,"unit":null}],"steps":[{"id":"aed97d1d-123d-4f2b-bf57-449035f4301e","text":"Mix","minutes":null,"order":0},{"id":"9e791af0-ff40-41e0-948e-c4ab9e813247","text":"Bake","minutes":30,"order":1},{"id":"337adde2-01e0-4d00-8a8b-91d34f8a4007","text":"Cool","minutes":null,"order":2}],"labels":["Sweet"],"photoUrl":"/api/recipes/cake/photo/10b5f04465bba66f9061ec874fea9d5d","origin":"own","externalId":null,"createdBy":"896f9f67-1826-4b2f-bf26-842e04b8a53c","updatedAt":"2027-01-01T12:00:00.000Z"}');
CREATE UNIQUE INDEX "recipesByHousehold" on "recipes" ("householdId", "externalId");

CREATE TABLE "recipeLabels" ("recipeId" text not null references "recipes" ("id") on delete cascade, "householdId" text not null, "labelKey" text not null, "label" text not null, constraint "recipeLabelsKey" primary key ("recipeId", "labelKey"));
insert into "recipeLabels" values ('cake', '4257c1cc-b11c-4b07-a7ff-dd8499729c79', 'sweet', 'Sweet');
CREATE INDEX "recipeLabelsByKey" on "recipeLabels" ("householdId", "labelKey");

CREATE TABLE "recipePhotos" ("recipeId" text not null primary key references "recipes" ("id") on delete cascade, "digest" text not null, "thumbnail" bytea not null, "full" bytea not null);
insert into "recipePhotos" values ('cake', '10b5f04465bba66f9061ec874fea9d5d', x'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080006000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000007ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00bc001e427fffd9', x'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080006000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000007ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00bc001e427fffd9');

CREATE TABLE "shareCodes" ("code" text not null primary key, "createdBy" text not null references "users" ("id") on delete cascade, "createdAt" bigint not null, "expiresAt" bigint not null, "photoDigest" text, "recipeSnapshot" text not null);
insert into "shareCodes" values ('KZM85S', '896f9f67-1826-4b2f-bf26-842e04b8a53c', 1798804800000, 1801396800000, '10b5f04465bba66f9061ec874fea9d5d', '{"title":"Chocolate Cake","servings":4,"ingredients":[{"id":"d3b19de5-8eb4-4d78-8b5e-83a0d1a201f1","name":"Flour","quantity":200,"unit":"g"},{"id":"19826746-e33e-4646-8a47-0fab1f78ce90","name":"Cocoa","quantity":0.3333333333333333,"unit":"cup"},{"id":"b0ac03a4-5aa5-4ef4-a908-204faef33778","name":"Salt","quantity":null,"unit":null}],"steps":[{"id":"aed97d1d-123d-4f2b-bf57-449035f4301e","text":"Mix","minutes":null,"order":0},{"id":"9e791af0-ff40-41e0-948e-c4ab9e813247","text":"Bake","minutes":30,"order":1},{"id":"337adde2-01e0-4d00-8a8b-91d34f8a4007","text":"Cool","minutes":null,"order":2}],"labels":["Sweet"]}');
CREATE INDEX "shareCodesByUser" on "shareCodes" ("createdBy");

CREATE TABLE "sharedPhotos" ("createdBy" text not null references "users" ("id") on delete cascade, "digest" text not null, "expiresAt" bigint not null, "thumbnail" bytea not null, "full" bytea not null, constraint "sharedPhotosKey" primary key ("createdBy", "digest"));
insert into "sharedPhotos" values ('896f9f67-1826-4b2f-bf26-842e04b8a53c', '10b5f04465bba66f9061ec874fea9d5d', 1801396800000, x'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080006000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000007ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00bc001e427fffd9', x'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080006000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000007ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00bc001e427fffd9');
