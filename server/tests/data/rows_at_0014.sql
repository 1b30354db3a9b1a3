-- Rows as the server wrote them at revision 0014. Triggers fill the search tables. Never update this file.

INSERT INTO photos (id, created_at, owner_id, unused_since) VALUES
    ('caf78b7b-673d-49f1-b1bf-fa2e36538ca5', '2027-01-11 15:00:00+00', NULL, '2027-01-11 15:00:00+00');

INSERT INTO users (id, email, role, display_name, avatar_photo_id, due_date, home_lat, home_lng, terms_accepted_at, suspended_at, created_at) VALUES
    ('bcd85e47-2059-410b-aa78-68c9951427ad', 'user-f1a064b4c48d48a1b77937f3ea8f7248@example.com', 'family', 'Sam Rivera', NULL, NULL, NULL, NULL, '2027-01-11 15:00:00+00', NULL, '2027-01-11 15:00:00+00'),
    ('aae1d68c-cf4e-4c00-ab0e-e74bdeedcc62', 'user-94291e2850d44b71a26463521bec87c8@example.com', 'provider', 'Sam Rivera', NULL, NULL, NULL, NULL, '2027-01-11 15:00:00+00', NULL, '2027-01-11 15:00:00+00');

INSERT INTO providers (id, name, description, phone, website, verified, created_at, owner_id, is_operator) VALUES
    ('2d014081-e2e9-45dd-9f0b-898fb74a983d', 'Little Acorns', '', NULL, NULL, false, '2027-01-11 15:00:00+00', 'aae1d68c-cf4e-4c00-ab0e-e74bdeedcc62', false);

INSERT INTO activities (id, provider_id, external_id, status, title, description, category, participants, age_min_months, age_max_months, price_cents, currency, setting, amenities, lat, lng, address, time_zone, url, photo_ids, opening_hours, rating_avg, rating_count, created_at, was_published, ticket_covers, ticket_unit, removed_at) VALUES
    ('5a1c8a8f-dbd2-4490-a62c-0e6bd184c037', '2d014081-e2e9-45dd-9f0b-898fb74a983d', NULL, 'published', 'Café Stay and Play', '', 'playgroups', '{toddler,child}', 0, 71, 1200, 'USD', 'indoor', '{}', 41.9227, -87.6533, '1150 W Fullerton Ave, Chicago', 'America/Chicago', NULL, '{caf78b7b-673d-49f1-b1bf-fa2e36538ca5}', '[]', 5, 1, '2027-01-11 15:00:00+00', false, '', 'child', NULL);

INSERT INTO activity_sessions (id, activity_id, starts_at, ends_at, capacity, booked, cancelled_at, series_id) VALUES
    ('70fe8014-a05a-4ea6-ae8a-be7862dff7ef', '5a1c8a8f-dbd2-4490-a62c-0e6bd184c037', '2027-01-13 15:00:00+00', '2027-01-13 16:00:00+00', 1, 1, NULL, NULL);

INSERT INTO auth_sessions (id, user_id, refresh_token_hash, expires_at) VALUES
    ('bf5d852a-fe18-4b66-a9d9-67aed4d961b6', 'bcd85e47-2059-410b-aa78-68c9951427ad', 'c9b9f3c9508105bb1a17ebbd6cc3d555d5af3fd975f86f48e5b2bb2e1385c695', '2027-03-12 15:00:00+00'),
    ('284a100e-89ff-4912-b94b-f08a9edb198f', 'aae1d68c-cf4e-4c00-ab0e-e74bdeedcc62', 'ff41277d3762962189b0d3aaa0e8bfd3c55a0615f9e1300ac04cc0459b62f3d3', '2027-03-12 15:00:00+00');

INSERT INTO bookings (id, user_id, session_id, activity_id, client_request_id, status, qty, total_cents, currency, children, phone, note, failure_reason, cancellation_reason, cancellation_message, reminded_starts_at, created_at, hold_expires_at, confirmed_at, checked_in_at, ended_at, is_waitlist_offer) VALUES
    ('a6c2fad4-9a95-4217-b247-0e16a7ba3519', 'bcd85e47-2059-410b-aa78-68c9951427ad', '70fe8014-a05a-4ea6-ae8a-be7862dff7ef', '5a1c8a8f-dbd2-4490-a62c-0e6bd184c037', NULL, 'confirmed', 1, 1200, 'USD', '[]', NULL, '', NULL, NULL, '', NULL, '2027-01-11 15:00:00+00', '2027-01-11 15:15:00+00', '2027-01-11 15:00:00+00', NULL, NULL, false);

INSERT INTO children (id, user_id, nickname, birth_year, birth_month, sequence_number) VALUES
    ('b6e46224-df96-4a9c-9041-25106bf68b2c', 'bcd85e47-2059-410b-aa78-68c9951427ad', 'Mia', 2023, NULL, 1);

INSERT INTO conversations (id, first_user_id, second_user_id, last_sequence_number, last_message_at) VALUES
    ('8df55353-1f3b-4067-8058-f80afdd6e0ee', 'aae1d68c-cf4e-4c00-ab0e-e74bdeedcc62', 'bcd85e47-2059-410b-aa78-68c9951427ad', 1, '2027-01-11 15:00:00+00');

INSERT INTO device_tokens (token, auth_session_id, platform, registered_at) VALUES
    ('device-token', 'bf5d852a-fe18-4b66-a9d9-67aed4d961b6', 'ios', '2027-01-11 15:00:00+00');

INSERT INTO jobs (id, name, payload, run_at, attempt_count) VALUES
    (1, 'reconcile_booking', '{"booking_id": "a6c2fad4-9a95-4217-b247-0e16a7ba3519"}', '2027-01-11 15:15:00+00', 0),
    (4, 'send_booking_reminder', '{"booking_id": "a6c2fad4-9a95-4217-b247-0e16a7ba3519"}', '2027-01-12 15:00:00+00', 0),
    (5, 'push_message', '{"message_id": "e5b24b58-827b-4f70-809a-7c3d421e97dc"}', '2027-01-11 15:00:02+00', 0);

INSERT INTO messages (id, conversation_id, sequence_number, sender_id, recipient_id, client_message_id, text, activity_id, sent_at, is_read, push_job_id) VALUES
    ('e5b24b58-827b-4f70-809a-7c3d421e97dc', '8df55353-1f3b-4067-8058-f80afdd6e0ee', 1, 'bcd85e47-2059-410b-aa78-68c9951427ad', 'aae1d68c-cf4e-4c00-ab0e-e74bdeedcc62', '34463add-c08c-4fb1-b754-c94dee8be319', 'Hello', NULL, '2027-01-11 15:00:00+00', false, 5);

INSERT INTO reviews (activity_id, kind, rating, amenity_answers, answered_at, id, user_id, client_request_id, text, text_hash, photo_ids, visibility, has_open_reports, created_at, edited_at, deleted_at) VALUES
    ('5a1c8a8f-dbd2-4490-a62c-0e6bd184c037', 'review', 5, '{"babyChange": true}', '2027-01-11 15:00:00+00', 'a029063f-6e0a-446a-b0cb-f900f9f05708', 'bcd85e47-2059-410b-aa78-68c9951427ad', NULL, 'A lovely morning for us all', '83a908c6686df12d75752c6e25af662f2e3f5947ebbaf738a73e7c30edef3692', '{}', 'visible', false, '2027-01-11 15:00:00+00', NULL, NULL);

INSERT INTO payments (booking_id, status, order_request_id, order_id, approval_url, capture_request_id, capture_attempt_count, capture_sent_at, capture_id, captured_value, captured_currency, captured_at, partial_refund_cents) VALUES
    ('a6c2fad4-9a95-4217-b247-0e16a7ba3519', 'captured', '7cc2c1e0-81d5-47db-92b2-925058c27d02', 'D81C275DF8277EB56', 'http://api.test/dev/paypal/checkout/D81C275DF8277EB56', '00bc284a-f951-48ed-bd89-7bd49c83e621', 1, '2027-01-11 15:00:00+00', '5988EA8D50343E4E0', 12.00, 'USD', '2027-01-11 15:00:00+00', 0);

INSERT INTO plans (id, owner_id, title, date, invite_code, created_at) VALUES
    ('825f170b-4588-4694-9c1b-d01ad4773d6f', 'bcd85e47-2059-410b-aa78-68c9951427ad', 'Museum day', NULL, 'V9CP-26VG-7R26', '2027-01-11 15:00:00+00');

INSERT INTO plan_items (id, plan_id, activity_id, session_id, author_id, comment, created_at, sequence_number) VALUES
    ('7371c35f-049d-420c-90c2-0ff51645b38f', '825f170b-4588-4694-9c1b-d01ad4773d6f', '5a1c8a8f-dbd2-4490-a62c-0e6bd184c037', NULL, 'bcd85e47-2059-410b-aa78-68c9951427ad', NULL, '2027-01-11 15:00:00+00', 1);

INSERT INTO plan_members (user_id, plan_id, sequence_number) VALUES
    ('bcd85e47-2059-410b-aa78-68c9951427ad', '825f170b-4588-4694-9c1b-d01ad4773d6f', 1),
    ('aae1d68c-cf4e-4c00-ab0e-e74bdeedcc62', '825f170b-4588-4694-9c1b-d01ad4773d6f', 2);

INSERT INTO rate_limit_counters (key, use_times, expires_at) VALUES
    ('c750413e379a72ab78e110fb8249242a1a06e5e71827eded4b4793398eea13fa', '{"2027-01-11 15:00:00+00"}', '2027-01-12 15:00:00+00'),
    ('0a9851cecdcf59ff92aa27aff83fe8271de1ca1d1c44cdc235eeee84da6aea0d', '{"2027-01-11 15:00:00+00"}', '2027-01-12 15:00:00+00'),
    ('6fdcf020a97e9549d9fe16d27185ffc64c1de2d2b9ab8c623fc1a8b97cf8554d', '{"2027-01-11 15:00:00+00"}', '2027-01-11 16:00:00+00');

INSERT INTO review_tallies (activity_id, expires_on, metric, total) VALUES
    ('5a1c8a8f-dbd2-4490-a62c-0e6bd184c037', 'infinity', 'rating:5', 1),
    ('5a1c8a8f-dbd2-4490-a62c-0e6bd184c037', '2028-01-11', 'found:babyChange', 1),
    ('5a1c8a8f-dbd2-4490-a62c-0e6bd184c037', '2028-01-11', 'confirming_families', 1);

INSERT INTO saved_activities (user_id, activity_id, created_at) VALUES
    ('bcd85e47-2059-410b-aa78-68c9951427ad', '5a1c8a8f-dbd2-4490-a62c-0e6bd184c037', '2027-01-11 15:00:00+00');
