import type { Vocabulary } from './types';

export const en: Vocabulary = {
  terms: {
    commonWords:
      'the|and|to|of|your|you|for|with|please|is|by|we|be|on|it|at|send|tape|due|from|this|than|should|shoot|deadline|under|pls|name|until|only|must|shot|up|are|will|our|if|or|audition|auditions|submission|callbacks|minutes|seconds|attach|first|file|in|one|two|three|each|not|all|any|but|have|can|my',
    deadline:
      'dead line~|due(?! to)|closing (?:date|time|day)|clos(?:e|es|ing)(?! up| to| shot| on (?:the|your))|cut off|last (?:date|day)|final date|no later than|not later than|at the latest|latest by|(?:tapes?|entries|videos?|submissions?) (?:in|back)|(?:entry|submission|application|upload) (?:window|period|date)|(?:submit|apply|return|deliver|send|tape|upload) by|expires?|delivery date|in by|locks?|shuts|(?:window|call|search|contest|competition) ends|last (?:call|chance)|needed by|turn around|delivery(?=:)|(?:stop|finish) (?:taking|accepting|receiving|looking at)|(?:window|portal|form|link|entries|submissions|applications) (?:ends?|shut|(?:goes|go) (?:dead|offline))|hard (?:out|stop)|drop dead date|final (?:day|call)|to be (?:received|submitted|sent|uploaded|returned)|(?:submission|upload|return) (?:time|day)|ddl|eta(?=:)|(?:tapes?|videos?) (?:required|needed|wanted)|(?:the|our) window (?:is|runs)',
    submit:
      "send~|submi~|upload~|return~|deliver(?:y|ed)?|appl(?:y|ications?)|entr(?:y|ies)|enter|e mail|receiv~|reach~|arrive|need~(?! (?:an? (?!(?:self )?tape|video|clip|quick|short)|some one|people|you (?:on set|in|for)))|want(?:s|ed)?|(?:get|have) (?:it|this|them|these|that|yours|something|one)|with (?:us|me)|to (?:us|me)|in my inbox|self tapes?|tapes?|accept(?:ed|ing)|drafts?|content|share|whatsapp|hand in|turn in|turn around|everything to|drop (?:it|them|your)|materials?|open (?:until|till|through)|asking for|looking for (?:it|them|tapes)|expect~|get (?:back|yours|tapes)|come in|be in|land(?:s|ed|ing)?|ping|dm|wetransfer|dropbox|post it to|have until|got until|responses?|get (?:us|me)|lodge~|sent (?:in|over|through|back)|(?:get|fire|shoot|pop|bring|wing|flick) (?:it|them|yours|one|a (?:tape|video|clip)) (?:over|across|in|through|to)|put (?:yourself|it|this|them) (?:down|on tape)|on my desk|in (?:our|the) inbox|(?:you(?:'ve| have)?|we(?:'ve| have)|i(?:'ve| have)) (?:got )?(?:until|till?)|gives? you (?:until|till?)|(?:like|love) (?:it|them|yours|to (?:have|see) (?:it|them|yours))|taking (?:videos|tapes|entries)|in hand|text (?:it|me|us)|airdrop|eco cast",
    until:
      'by|before|until|till?|through|thru|no later than|not later than|latest|ahead of|prior to|within|eod|cob|end of (?:the )?(?:day|play|business)|close of (?:play|business)|ends? (?:on|at)|any time (?:before|up to)|up (?:to|until)(?= (?:and|the|mon|tue|wed|thu|fri|sat|sun|mid|noon))|first thing|start of (?:play|business|day)',
    shoot:
      'shoot~|filming|films|records|recording (?:dates?|session|day)|production(?: dates?)?|principal photography|works(?![.,!]|$| (?:for|fine|best|well|great|too))|work dates?|outside dates?|on set|wraps?|session|(?:we|it|they) (?:film|tape|record)s?|taping dates?|dates of (?:work|engagement)|shot(?= (?:on|in|over|between|from) )|on location|start date|(?:we|it) (?:rolls?|goes into production)|day of (?:the )?shoot|vo session|booth',
    otherEvent:
      "(?<=, |^)received(?= (?:on )?\\d)|call backs?|recalls?|fittings?|wardrobe|rehears~|results?|announc~|notif~|short list~|decisions?|decide~|hear (?:back|from)|let you know|get back to|be in touch|contacted|posted|released?|issued|published|revised|rev|updated|opens?(?! (?:until|till|through|call|to))|opening|go(?:es|ing)? live|live (?:date|on|by)|launch~|airs?|airing|air date|premieres?|ships?|shipped|shipping|product (?:arrives|will)|payment|paid(?= (?:on|by|within))|invoices?|contract|performances|tour|previews|table read|read through|chemistry|producer session|director session|in person|interviews?|workshops?|final rounds?|finals|second round|term|classes|avail~|unavailab~|conflicts?|confirm~|rsvp|let (?:me|us) know|questions|waiver|born|birth~|office|holiday|wrote|pencil~|on hold|travel|post(?:ing)? (?:date|on|by)|closed|early bird|starts?|begins?|out of (?:the )?office|(?<!for )(?:approvals?|feedback)|kick off|briefing call|winners?|voting|photographs on|respond|showcase|shut|wedding|festival|screening|concert|gig|event|ceremony|zoom|webinar|meeting|info session|open (?:day|house)|live auditions?|auditions? (?:are|will be) held|costume|medical|must be \\d+|aged?|(?<!for )review~|watch~|presenting|sent you|embargo~|usage|payday|reply|kits?|package|parcel|samples?|(?:script|concept|outline|storyboard)s? (?:to|due|by)|live(?= \\d)|goes out|references?|recommendations?|transcripts?|deposit|fee (?:is )?due|doorstep|mailbox|in the (?:mail|post)|tracking|(?:we|i)(?:'ll| will) (?:send|share|e mail|call|post|write)|notes by|(?<!(?:for|to|your|send|submit) )auditions?(?=:)|come (?:to|along)|call time|(?:don'?t|do not) (?:send|submit|upload|post)…(?:before|until)|(?:i|we|they) (?:sent|saw|loved)(?: (?:your|the) (?:self )?tapes?)?|(?:your|the|pr|sample) box(?! (?:folder|link))|cast list|offers? (?:go|out|will)|book out|are you (?:free|around)|(?:whether|if) you(?:'re| are) (?:free|around|interested|in)|accept or decline|(?:sides|scripts?|pages) (?:go|will|come|follow|arrive|land)|nda|releases?(?= form)|passport|visa|dance call|tech week|opening night|press night|(?<!(?:auditions|entries|submissions|call) )runs?(?= (?:from|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))|fafsa|financial aid|tuition|scholarships?|(?:chem|camera|screen|look|make up) tests?|director(?:'s)? (?:meet|call)~|client (?:meeting|presentation)|selects|vacation|(?:i'm|am|are|be) away|on leave|back (?:in the office|at my desk)|dated|questionnaire|semi finals?|judging|publish(?:ing)?|remind~|will you send|thanks?(?: you)? for (?:(?:sending |submitting )?(?:the|your) (?:self )?tapes?|sending|submitting)|measurements|valid (?:until|through|till)|permits?|be (?:free(?! (?:of|to))|in (?:town|the country))|keep…(?:free|clear)(?! (?:of|from [a-z]))|closing night|(?:play|show|run|tour) closes|closes(?<=(?:press night|opening night|previews|performances|runs)[^.]{0,48}(?:[,;]| and) closes)|(?:membership|licen[cs]e|usage|buy out)…expires?|expires(?<=usage:[^.]{0,24}expires)",
    extension:
      'typo|extend~|extension|push(?:ed|ing)|postponed|moved|brought forward|new (?:dead line|due date|date|closing date)|(?:revised|updated) (?:dead line|due date)|now (?:due|closes?|have until|needs?|by|wants?)|is now|are now|changed to|correction|make that|rescheduled|(?:extra|more) time|a few more days|bumped|shifted|pulled (?:in|forward|up)|amend~|scratch that|scrap that|i meant|should (?:have )?(?:read|said)|revised to|new (?:cut off|time)|change of (?:date|plan|dead line)',
    superseded:
      "(?:don't|do not|no longer) need (?:it|them|this|(?:the|your) tapes?) by|instead of|rather than|was(?: due)?|were due|originally|original|previous~|formerly|old|not(?! later)|(?:extended|moved|pushed(?: back)?|changed|forward) from|ignore|i said|from(?<=[(,] from)|(?:was|were|used to be)(?: due)? (?:by|until|for)|used to be|had (?:said|been)|initially|disregard|scrap|(?:shifted|bumped|rescheduled|postponed) from|in place of|as opposed to|replaces|supersedes",
    supersededAfter:
      'no longer|was (?:wrong|a typo|a mistake)|is (?:wrong|a typo|a mistake|out|off|scrapped|cancell?ed)|as (?:previously|originally|first) ~',
    sameTime: 'same time|time (?:is )?unchanged',
    allTimes: 'all times|all dead lines|times are|time zone',
    sentHeader: 'date|sent|received',
    contrast: 'but',
    sameDay: 'that (?:day|date|morning|afternoon|evening)|on the day|(?:the )?same day',
    thisMonth: '(?:the|this) month',
    today: 'today|tonight|this (?:evening|afternoon)|this morning|end of (?:the )?day today',
    tomorrow: 'tomorrow|tmrw?|tmr|tomoz|2moro|tmw|tomo',
    dayAfterTomorrow: 'day after tomorrow',
    inWeeks: '(?:with)?in (?:the next )?# weeks?|# weeks? from (?:now|today)|you have # weeks?',
    inDays:
      '(?:with)?in (?:the next )?# days?|# days from (?:now|today)|# days (?:of|from) (?:receipt|receiving|this)|you have # days',
    inHours:
      '(?:with)?in (?:the next )?# (?:hours|hrs)|# (?:hours|hrs) (?:of|from)|# (?:hour|hr) turn around|you have # hours|turn around(?: time)?(?: is|:) # (?:hours|hrs)',
    nextWeek: 'next week|week after next|(?:the )?following week',
    nextWeekday: 'next',
    dateConnector: 'of',
    ordinalSuffix: 'st|nd|rd|th',
    dayOfMonth: 'the #(?:st|nd|rd|th)(?! (?:take|scene|round|floor|page|line|century|episode|time))',
    rangeConnector: 'to|through|thru|until|till',
    hourPrefix: 'at|by|before|@|until|till?|than',
    hourSuffix: "o'?clock|hrs|h",
    am: 'a[.]?m|(?<=\\d)a|in the morning|morning',
    pm: 'p[.]?m|(?<=\\d)p(?<!\\d\\d\\dp)|in the (?:afternoon|evening)|afternoon|evening(?! (?:shoot|class|show))',
    night: 'tonight|at night|night(?! shoot)',
    noon: 'noon|mid day|lunch time(?<=12 lunch time)',
    midnight: 'mid night',
    minute: 'minutes?|mins?|m(?= \\d\\d s)',
    second: 'seconds?|secs?|s(?<![2-7]0s)|s(?<=(?:(?:max|under|to|than) |-)\\d\\ds)|s(?= (?:max|or less|long))',
    half: 'and a half|1/2',
    megabyte: 'mb|mbs|mib|megabytes?|megs?',
    gigabyte: 'gb|gib|gigabytes?|gigs?',
    max: "is (?:plenty|enough)|max|maximum|(?:no|not|never|n't)…(?:longer|more|larger|bigger|exceed~|over|past|beyond|cross|above)|(?<![a-z])(?:don't|can't|cannot|mustn't|shouldn't)…(?:longer|more|exceed|over|past|beyond|cross)|under|below|less than|or (?:less|under|shorter|fewer|smaller)|up to|at (?:the )?most|tops|limit~|cap|capped|within|keep…to|at the outside|longer than|exceed~|shorter than|over(?= \\d)|ceiling|[<≤]|longest|no (?:more|longer)|or below|at maximum|stop watching|cut off at|(?:rejects?|refuses?)…(?:over|above)|inside|no longer than|no more than|at the very (?:most|outside)|or thereabouts|no bigger|heavier than|(?:anything|nothing) (?:over|above|beyond|past)|restrict~|maxes|upper (?:limit|bound)|south of|at the longest|will do|short of",
    min: 'minimum|min(?<!\\d min)(?<!(?:one|two|three|a) min)|at least|(?:no|not)(?: be)? (?:less|shorter) than|or (?:more|longer)|[>≥]',
    between: 'between',
    total: 'all up|total|overall|altogether|combined|complete|whole|entire|in all|all in',
    each: 'each|per|apiece',
    including: 'includ~|incl|inclusive|with',
    length: 'length|duration|run(?:ning)? time|long|lasts?|lasting|time limit|timing|aim for',
    video:
      '(?:intro|introduction|introductory|audition) (?:video|clip|tape)s?|videos?|vids?|clips?|self (?:tape|test)s?|tapes?|recordings?|auditions?|submissions?|footage|reels?|tiktoks?|mp4|mov|uploads?|uploader|entry|entries|(?:first|rough) cut',
    scene:
      'scenes?|sides|monologues?|speech(?:es)?|pieces?|songs?|takes|performance|improv~|story|reading|the read|script|routine|dance|walk|dialogue|the rest',
    photo:
      'photo(?:graph)?s?|pics?|pictures|picture(?!:)|images?|digitals|polaroids|snaps?(?:hots)?|selfies?|stills|jpe?gs?|png|pdfs?|scans?|documents?|thumbnails?',
    otherLength:
      'spots?|ads?|adverts?|advertisements?|commercials?|tvcs?|cut downs?|episodes?|series|short(?= film|[.,]|$)|feature|pilot|documentary|single cam|hook|cta|first(?= \\d)|the last(?= \\d)|hold~|pause|silence|final (?:cut|edit|film)|finished (?:film|piece|video)|show reels?|demo reels?|slots?|appointments?|call backs?|recalls?|interviews?|early|walk from|drive|b roll|logo|zoom|break|psa|campaign|trim|deliverables(?=:)',
    and: 'and|plus|&',
    or: 'or|nor',
    also: 'also|too|as well|additional~|extra|separate|plus|include|add|one(?= full)|end (?:with|on)|finish (?:with|on)|at the (?:end|start|top)|quick|pull~ (?:back|out)|step back|zoom out|pan',
    clauseBreak:
      'compulsory(?<!not compulsory)|but|then|so(?! that)|because|since|although|though|whereas|however|followed by|afterwards|otherwise',
    negation:
      "no|not|never|don'?t|doesn't|won't|can't|cannot|shouldn't|mustn't|needn't|without|avoid|skip|omit|instead of|rather than|optional|nothing|neither|forget about|don'?ts|leave (?:out|off)",
    negationAfter:
      "not (?:be )?(?:needed|required|necessary|accepted|allowed|wanted|permitted|viewed|watched|considered|essential|mandatory|ok)|(?:is|are)n't (?:needed|required|necessary|accepted|allowed|wanted)|(?:won't|can't|cannot|will not) (?:be|work|do)|optional|unnecessary|off(?! white| camera| the)|rejected|ignored|disqualif~|deleted|binned|prohibited|up to you|if you (?:like|want|wish)|nice to have|(?<=[:|?] )(?:no|none|n/a)(?! more| long)|(?:added|done|handled) (?:by|in post)|we(?:'ll| will) (?:add|do|handle)|ourselves|doesn't matter|irrelevant|at your discretion|welcome(?= but)|a bonus|can be skipped|will (?:get )?bounce~|don't work|is a no|on our (?:end|side)|we (?:add|do|handle)|(?:not|n't) (?:a must|compulsory|expected|important|supported)|discouraged|frowned upon|no need|no thanks|your (?:call|choice)|we(?:'ll| will) (?:take care|sort)|is fine too|are a no|no no|can wait|a plus",
    exclusion: 'skip|avoid|omit|leave (?:out|off)',
    affirmation:
      "(?:don'?t|do not|never) (?:forget|skip|omit)|not only|no exceptions|if not|not optional|no matter|(?:won't|not|can't|cannot)…without|without…(?:won't|will not|rejected|be)",
    landscape:
      'landscape|horizontal~|side ways|wide screen|on its side|long ways|wide,? not tall|phone (?:turned|rotated)|long side down|lengthways|length wise|tv (?:shape|style|format)|you tube (?:style|format)|wider than (?:it is )?tall|wide ways?|the long way',
    portrait:
      'vertical~|portrait(?! (?:photo|shot|pic|image|of)~)|(?:phone|it|held|filmed|shot|film|shoot) upright|upright (?:phone|video|format)|(?:reels?|tiktok|stories) format|tall,? not wide|straight up and down|taller than (?:it is )?wide|(?:hold|keep|holding)…upright|selfie (?:mode|orientation)|tall ways?',
    subtitles: 'subtitl~|(?:closed )?captions|captioned|captioning|subs|srt|on screen text of|open captions',
    closeUp:
      '(?:tight |extreme )?close ups?|cu|ecu|tight on (?:the|your) face|(?:just|only) (?:your|the) face|face fill~|close shot|neck up|(?:frame|framed|framing|shot):? tight|tight (?:shot|frame|framing)|face only|close on (?:the|your) face',
    mediumCloseUp:
      '(?:medium|mid|med[.]?|loose) close(?: up| shot)?|medium cu|mcu|head (?:and|&|n|to|[+]) (?:shoulders?|chest)|(?:mid )?chest(?: and| level)? up~|shoulders up|from (?:the |your )?(?:mid )?(?:chest|shoulders)|to (?:the |your )?(?:mid )?chest|bust shot|shoulders (?:and|&) (?:up|above)|(?:chest|bust|sternum|ribs|armpits)(?: line| height)? (?:and above|to (?:just above|the top|top|head))|top of (?:the |your )?head to (?:the |your )?(?:shoulders|chest)|tight medium|(?:collar bones?|arm pits?|mid chest) (?:up|and up)|from (?:the |your )?collar bones?|shoulders and head|talking head',
    medium:
      '(?:medium|mid) (?:shot|frame|framing|length)|waist(?: and| level)? up~|(?:from|to|till|above) (?:the |your )?(?:waist|hips)|half (?:body|length)|hips up|upper body|(?<=(?:framing|frame|shot): )(?:medium|mid)|waist to (?:head|the top|just above)|belt up|navel up|mid torso|waist shot|ms(?<=[(]ms)|belly button up|from (?:the |your )?(?:belt|navel|belly button)|head to (?:waist|hips)|torso up|top half',
    threeQuarter:
      'three quarters?(?! (?:profile|turn|angle|of))|3/4 (?:shot|length|body|frame|framing)|knees? up|(?:from|to) (?:the |your )?(?:knees?|(?:mid )?thighs?)|cowboy(?= shot)|american shot|medium (?:long|wide|full)|thighs? up|knees? to (?:head|the top)|head to (?:the )?(?:knees?|thighs?)',
    fullBody:
      'full (?:body|length(?! (?:feature|film|play|mirror))|figure|height|shot)|(?:whole|entire) body|head to (?:toes?|foot|feet)|top to toe|wide shot|long shot|all of you|feet (?:included|in (?:the )?(?:frame|shot)|visible)|see your feet|head and feet|toe to head|(?<=(?:framing|frame|shot): )(?:wide|full)|(?:feet and head|head and (?:your )?feet)|top to bottom|tip to toe|head to shoes|whole (?:of you|figure|frame of you)',
    slate:
      '(?:say|state|tell) name|slat(?:e|es|ed|ing)|idents?|intro|introduction|introductory|introduc(?:e|ing) your~|(?:say|state|stating|saying|give|giving|tell us|tell me|telling us|(?:start|begin|open)~ with|mention)(?: us)? your (?:full |first )?name|who you are|name (?:and|&) (?:agent|agency|height) to camera|id to camera|(?:say|stat|tell|giv|mention|announc)~…(?:your|their|his|her) (?:full |first )?names?|id(?<=(?:quick|an|your|brief|short|with) id)|self intro~|say (?:hi|hello)(?! (?:at|on|in person|if|to us at))|about yourself|chat to camera|(?:let us know|let me know|share|with) your name|id(?= (?:up front|first|(?:and|&|[+]) (?:the )?scene|at the|to camera|before))|(?:tell|give) (?:us|me|the camera) (?:a (?:bit|little) about you|who)|present your~|identify your~|piece to camera (?:with|stating)',
    profiles:
      '(?:both|side|your|left|right|two|show|give|and) profiles|profiles|(?:left|right|side) profile|profile (?:shots?|views?|turns?)|(?:turn|look)~ (?:to (?:the |your )?)?(?:left and right|each side|both sides|side to side)|both sides of your face|side views?|in profile|turn (?:left and right|to (?:each|either|both) sides?)|each side of your face',
    hands:
      '(?:your|both|of|and|show) hands(?! (?:free|still|out of|in your|down|off))|hands(?<=(?:, |[-•*+&:] |^)hands)(?! (?:free|on))|hands (?:to|front|back)|hand (?:shots?|close ups?)|palms',
    headshot:
      'head shots?|(?:portrait|face|close up|profile|passport) (?:photo|pic|picture|image)~|(?:photo|pic|picture)~ of (?:your face|yourself|you)|(?:recent|current) (?:photo|pic|picture|selfie)~|h/s|pic(?= (?:and|&|/) res)|8x10|(?:one|photo|pic|picture|shot) of (?:your|their|his|her|the) face|(?:clear|smiling) (?:photo|pic|picture|selfie)~|head and shoulders (?:photo|pic|picture|image)~|(?:photo|pic|picture)(?= (?:and|&) (?:cv|resume))|(?:head|face) (?:photo|pic)~|mug shot|comp card',
    resume:
      'resumes?(?<!(?:will|to) resume)|cvs?|c[.]v|curriculum vitae|credits list|list of credits|bio data|spotlight (?:cv|link and cv)|acting credits',
    fileName:
      'file (?:names?|naming|label~|titles?)|naming|(?:re)?nam(?:e|ed) (?:the |your |each |all |every )?(?:video )?(?:files?|videos?|clips?|tapes?|uploads?|it|them)|label~(?<!(?:product|the|record|our) label)(?! (?:facing|visible))|(?:save|saved|title|export)(?: (?:it|them|the|your|each|files?|videos?|clips?)){0,2} as(?! (?:an? |one |separate |individual )?(?:mp4|mov|single|file|one|separate|h[.]?264))|(?:files?|clips?|videos?|tapes?)(?: (?:should|must|to) be| is| are)? (?:named|titled|called)|(?:title|call) (?:the|your|each) (?:file|video|clip)s?|title (?:it|them)|rename|named(?= [a-z]+_)|(?:titled|named|saved) (?:with|using) your|(?:file|clip|video|tape)s? (?:shall|needs? to|has to|have to|will) be (?:named|titled|called|saved as)|file(?:s)? as(?= [a-z]+_)|(?:put|include|use) your (?:full )?name in the (?:file|title)',
    plainBackground:
      '(?:plain|blank|bare|neutral|solid|clean|uncluttered|simple|white|grey|gray|blue|empty|light)~(?:,? [a-z]+){0,4}?,? (?:back grounds?|back drops?|walls?|backing|bg)|(?:back ground|back drop|wall)[:|]?…(?:plain|blank|neutral|solid|uncluttered|grey|gray)|(?:blue|grey|gray) screen|(?:nothing|no clutter|no distractions) (?:busy |distracting )?behind|(?:clutter|distraction) free (?:back ground|back drop|wall)|(?:against|in front of) (?:something|anything) (?:plain|neutral|blank)|(?:back ground|back drop|wall)…(?:white|clean|simple|bare|free of)|(?:plain|neutral) (?:sheet|curtain|door)|(?:un|non )(?:cluttered|distracting|patterned) (?:back ground|back drop|wall)',
    singleFile:
      'all (?:one|1) (?:video|clip)|(?:one|1|single|same)(?: (?:single|continuous|combined|long|video|edited)){0,2} (?:file|mp4)(?! (?:per|for each|each))|(?:as|in|into|on|onto) (?:one|1|a single|the same)(?: (?:single|continuous|combined|long))? (?:video|clip|upload|recording|tape)(?! (?:per|for each|each))|single (?:video|clip|upload)|(?:one|1) (?:video|clip) (?:only|containing|with both)|(?:edit|join|stitch|splice|cut|string)~…together|(?:combin|merg)~…(?:scenes|clips|files|videos|takes|them|pieces)|compilation|(?:one|1|single) (?:continuous|combined|edited) (?:video|clip|recording)|all in (?:one|1)(?! take)|back to back in|in the one (?:clip|video|file)|(?:one|1) (?:upload|attachment) only|(?:together|combined) in (?:one|1)',
    separateFiles:
      '(?:separate|individual|different|its own|their own)(?: video)? (?:files?|clips?|videos?|uploads?|mp4s?|attachments)|(?:upload|send|sent|submit|save|export|label|deliver)~…(?:separately|individually)|(?:one|1|a) (?:file|video|clip|upload) (?:per|for each|each)|(?:one|1) (?:scene|take|piece) per (?:file|clip|video)|(?:two|three|four|[234]) (?:files|clips|uploads)|(?:slate|scenes?|takes?|clips?|files?) (?:is |are |as )?separate~|separate slate|each (?:scene|take|piece|song) separately|(?:in|as) (?:its|their) own|each (?:one |scene |take |song |piece )?(?:in|as|on) (?:a|its) (?:new|own|separate)|split…(?:files|clips)|(?:two|three|[23]) (?:separate |different )videos|keep…separate|stand alone…(?:clip|file|video)|(?:second|another|additional) (?:file|clip|upload)|(?:file|clip|video) (?:apiece|each)(?=[.,]|$)|(?:as|in) (?:two|three|[23]) (?:videos|parts)|one at a time',
    titleLabel: 'project(?: title| name)?|title|production|campaign|show|film|brand|job',
    roleLabel: 'role(?: of| name)?|character|part of|reading for|auditioning for|see you for',
    piece: 'scenes?|songs?|monologues?|speech(?:es)?|pieces?|takes?',
    inquiry:
      'questions?|queries|enquir~|inquir~|help|support|trouble|adjusted|example (?:video|reel)|reference|privacy|unsubscribe|sides (?:are|at)|download',
    with: 'with',
    personalDetails: 'name[,/]? (?:age|height|agen~|location)',
    untilAfter:
      '(?:at the )?latest|at the very latest|eod|cob|end of (?:the )?(?:day|play|business)|close of (?:play|business)|or (?:earlier|sooner|before)|sharp',
    replyHeader: 'wrote(?=:)|original message',
    endOfMonth: 'end of',
    message: 'e mail|subject|form|body of|message|instagram|ig|handle|follow|password',
    danglingWords: 'the|a|an|of|and|or|than|your|with|from|at|not',
    synopsis: 'synopsis|log line|story(?: line)?|plot|premise',
    opening:
      '(?:start|begin|open)(?:s|ing|ning)? (?:with|by)|(?:start|begin|open) (?:the|your) [a-z]+ (?:with|by)|first(?! (?:and last )?name)|up front|beforehand|at the (?:very )?(?:start|top|beginning|head)|before (?:the|your|you) (?:scenes?|sides|read|monologue|song|start|begin)',
    halfPast: 'half past|half(?! an?)',
    quarterPast: 'quarter (?:past|after)',
    quarterTo: 'quarter (?:to|till?)',
    arrival: 'land(?:s|ed|ing)?|arrive|reach~|receiv~|with (?:us|me)|get (?:it|them)|have (?:it|them)|expect~',
    story:
      '(?:his|her)(?! (?:inbox|desk|e mail|office|assistant|team|by|before|no later|at|on|the|your|an?|it))|protagonist|hero(?:ine)?|or (?:lose|face|die|else)|ransom|loan|debt|heist|murder~|kidnap~|set (?:in|on|during)|(?:film|story|series|play|short) (?:follows|is about|tells|centres|centers)|takes place|discovers|landlord|evict~|widow~|has (?:until|till|one (?:day|week|night))|must(?<!(?:actors|applicants|candidates|talent|artists|performers|students|one) must)(?! (?:provide|be|not|also|arrive|apply|submit|send|upload|reach|register|enter|return|e mail|come|get|have|respond|complete|tape|self|include|deliver (?:it|them|by)))',
    weekLater: '(?:a|one) week(?: (?:on|from)(?: this)?)?|week(?<=(?:day|row) week)|(?:the )?week after next',
    dayBefore: 'the (?:day|night|evening|afternoon|morning) (?:before|prior)',
    daysBefore: '# days? (?:before|prior|ahead of)',
    hoursBefore: '# (?:hours|hrs) (?:before|prior|ahead of)',
    minutesPast: 'past|minutes (?:past|after)',
    minutesTo: 'to(?<=(?:five|ten|twenty) to)|minutes to',
    denial: "nope|no need|not (?:necessary|needed|required|at all)|please (?:don't|do not)",
    ownRequest:
      "(?:it|them|yours|tapes?) (?:back |over )?(?:to|with) me|i(?:'ll| will)? need (?:it|them|yours|(?:the|your) (?:self )?tapes?)|send me (?:yours|(?:the|your) (?:self )?tapes?)",
    firstOfMonth: 'first',
    lastOfMonth: 'last|final',
    paperwork:
      'nda|releases?|waiver|contract|passport|visa|permits?|measurements|questionnaire|references?|recommendations?|transcripts?|avail~|conflicts?',
    purpose: 'for(?: (?:the|our|this|an?))?',
    unchanged: 'still|stays|remains|unchanged|has not changed',
  },
  months: [
    'jan(?:uary)?',
    'feb(?:ruary)?',
    'mar(?:ch)?',
    'apr(?:il)?',
    'may',
    'june?',
    'july?',
    'aug(?:ust)?',
    'sep(?:t|tember)?',
    'oct(?:ober)?',
    'nov(?:ember)?',
    'dec(?:ember)?',
  ],
  weekdays: [
    'mon(?:day)?',
    'tue(?:s|sday)?',
    'wed(?:s|nesday)?',
    'thu(?:r|rs|rsday)?',
    'fri(?:day)?',
    'saturday|sat(?! (?:down|in|on|at a|behind))',
    'sunday|end of (?:the|this) weekend|sun(?<!the sun)',
  ],
  spelledDays:
    'first,second,third,fourth,fifth,sixth,seventh,eighth,ninth,tenth,eleventh,twelfth,thirteenth,fourteenth,fifteenth,sixteenth,seventeenth,eighteenth,nineteenth,twentieth,twenty first,twenty second,twenty third,twenty fourth,twenty fifth,twenty sixth,twenty seventh,twenty eighth,twenty ninth,thirtieth,thirty first',
  numbers: {
    0.5: 'half a',
    1: 'one|a|an',
    2: 'two',
    3: 'three',
    4: 'four',
    5: 'five',
    6: 'six',
    7: 'seven',
    8: 'eight',
    9: 'nine',
    10: 'ten',
    11: 'eleven',
    12: 'twelve',
    13: 'thirteen',
    14: 'fourteen',
    15: 'fifteen',
    20: 'twenty',
    30: 'thirty',
    40: 'forty',
    50: 'fifty',
    60: 'sixty',
    70: 'seventy',
    80: 'eighty',
    90: 'ninety',
    100: 'hundred',
  },
  fixedDurations: { 120: 'couple (?:of )?min(?:ute)?s' },
  fixedDayCounts: { 14: '(?:with)?in a fortnight' },
  zones: {
    'Pacific/Honolulu': 'hst|hawaii(?:an)? time',
    'America/Anchorage': 'ak[sd]t|alaska time',
    'America/Los_Angeles':
      'p[sd]?t|pacific(?: (?:standard|daylight))?(?: time)?|(?:la|l[.]a[.]|los angeles|vancouver|west coast|california) time',
    'America/Denver': 'm[sd]?t|mountain(?: (?:standard|daylight))?(?: time)?|(?:denver|calgary) time',
    'America/Phoenix': '(?:arizona|phoenix) time',
    'America/Chicago':
      'c[sd]?t|central(?! (?:europe|london|casting)~)(?: (?:standard|daylight))?(?: time)?|(?:chicago|texas) time',
    'America/New_York':
      'e[sd]?t|eastern(?: (?:standard|daylight))?(?: time)?|(?:new york|nyc?|toronto|atlanta|east coast) time',
    'America/Halifax': 'a[sd]t|atlantic time',
    'America/Sao_Paulo': 'brt',
    UTC: 'utc|gmt|z(?<=:\\d\\dz)',
    'Europe/London': 'bst|(?:uk|london|british(?: summer)?|irish|dublin|lisbon) time|uk(?<=[m\\d] [(]?uk)',
    'Africa/Lagos': 'wat|(?:lagos|nigerian?) time',
    'Europe/Paris': 'ces?t|central european(?: summer)? time|(?:paris|berlin|madrid|rome|amsterdam|prague) time',
    'Africa/Johannesburg': 'sast|(?:sa|south african?|cape town) time',
    'Europe/Athens': 'ees?t',
    'Europe/Moscow': 'msk|(?:moscow|nairobi) time',
    'Asia/Dubai': 'gst|(?:dubai|uae|gulf) time',
    'Asia/Karachi': 'pkt',
    'Asia/Kolkata': 'ist|indian?(?: standard)? time',
    'Asia/Bangkok': 'ict|wib|bangkok time',
    'Asia/Shanghai': 'sgt|hkt|awst|pht|myt|(?:singapore|hong kong|beijing|manila|perth) time',
    'Asia/Tokyo': 'jst|kst|(?:tokyo|japan|seoul|korea) time',
    'Australia/Adelaide': 'ac[sd]t|adelaide time',
    'Australia/Brisbane': 'aest|(?:brisbane|queensland) time',
    'Australia/Sydney': 'aedt|aet|(?:sydney|melbourne) time',
    'Pacific/Auckland': 'nz[sd]?t|(?:nz|new zealand|auckland) time',
  },
};
